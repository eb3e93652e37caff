export { GroupsScreen as default } from '../../src/features/groups';
