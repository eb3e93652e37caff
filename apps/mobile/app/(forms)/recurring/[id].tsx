export { EditRuleScreen as default } from '../../../src/features/recurring';
