export { UpcomingScreen as default } from '../../src/features/upcoming';
