import type { BrowserPage } from './browser-page.types';

export const browserPage = null as BrowserPage | null;
