export { RecurringScreen as default } from '../../src/features/recurring';
