export { EnterJoinCodeScreen as default } from '../../../src/features/groups';
