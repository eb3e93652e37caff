export { NewGroupScreen as default } from '../../../src/features/groups';
