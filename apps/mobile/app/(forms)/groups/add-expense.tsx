export { ChooseGroupScreen as default } from '../../../src/features/groups';
