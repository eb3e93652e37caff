export { GroupSettingsScreen as default } from '../../../src/features/groups';
