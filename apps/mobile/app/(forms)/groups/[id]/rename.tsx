export { RenameGroupScreen as default } from '../../../../src/features/groups';
