export { InviteScreen as default } from '../../../../src/features/groups';
