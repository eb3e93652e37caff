import type { ShareText } from './share-text.types';

export const shareText: ShareText = async (text) => {
  if (!('share' in navigator)) return 'unavailable';
  try {
    await navigator.share({ text });
    return 'presented';
  } catch (error) {
    // An AbortError means that the user closed the sheet.
    return (error as DOMException).name === 'AbortError' ? 'presented' : 'unavailable';
  }
};
