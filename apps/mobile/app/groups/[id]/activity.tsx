export { ActivityScreen as default } from '../../../src/features/groups';
