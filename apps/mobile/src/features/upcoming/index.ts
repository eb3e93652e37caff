export { UpcomingScreen } from './upcoming-screen';
export { UpcomingSection } from './upcoming-section';
