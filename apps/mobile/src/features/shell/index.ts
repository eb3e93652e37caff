export { MoreScreen } from './more-screen';
export { NotFoundScreen } from './failure-screens';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
