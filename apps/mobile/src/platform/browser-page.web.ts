import type { BrowserPage } from './browser-page.types';

export const browserPage: BrowserPage = {
  getUrl: () => new URL(window.location.href),
  resetUrl: () => window.history.replaceState(null, '', '/'),
  setTitle(title) {
    document.title = title;
  },
  setAppearance({ language, colorScheme }) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = colorScheme;
  },
  captureFocus() {
    const element = document.activeElement;
    return () => {
      if (element instanceof HTMLElement && document.activeElement === document.body)
        element.focus({ preventScroll: true });
    };
  },
  guardUnload() {
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  },
};
