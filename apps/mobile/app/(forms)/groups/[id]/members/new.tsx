export { NewGuestScreen as default } from '../../../../../src/features/groups';
