export { RootLayout as default } from '../src/features/shell';

/** A deep link opens on top of the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
