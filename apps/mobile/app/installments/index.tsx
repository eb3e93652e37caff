export { InstallmentsScreen as default } from '../../src/features/recurring';
