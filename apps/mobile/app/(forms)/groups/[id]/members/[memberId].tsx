export { MemberScreen as default } from '../../../../../src/features/groups';
