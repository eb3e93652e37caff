export { JoinGroupScreen as default } from '../../../src/features/groups';
