import type { BrowserPage } from './browser-page.types';

const historyGuards = new Set<(event: PopStateEvent) => void>();
// Added on load, so that it runs before the router's listener.
window.addEventListener('popstate', (event) => historyGuards.forEach((guard) => guard(event)));

export const browserPage: BrowserPage = {
  getUrl: () => new URL(window.location.href),
  resetUrl: () => window.history.replaceState(null, '', '/'),
  reloadPage: () => window.location.reload(),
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
  guardHistory(isEnabled, onBlock) {
    const { href } = window.location;
    const state: unknown = window.history.state;
    const restoreEntry = (event: PopStateEvent): void => {
      if (window.location.href === href || !isEnabled()) return;
      event.stopImmediatePropagation();
      window.history.pushState(state, '', href);
      onBlock();
    };
    historyGuards.add(restoreEntry);
    return () => historyGuards.delete(restoreEntry);
  },
};
