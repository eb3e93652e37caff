import { useSyncExternalStore } from 'react';
import { createLocalChannel } from '../../platform/local-channel';
import type { FontScale } from './font-scale.types';

const DEFAULT_REM_PIXELS = 16;

const changeChannel = createLocalChannel<void>();
let fontScale = 1;

/** Browsers have no event for the setting, but it resizes an element whose width is in `rem`. */
function observeFontScale(): void {
  const updateFontScale = (): void => {
    fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM_PIXELS;
    changeChannel.publish();
  };
  const element = document.body.appendChild(document.createElement('div'));
  Object.assign(element.style, { position: 'absolute', width: '1rem' });
  new ResizeObserver(updateFontScale).observe(element);
  updateFontScale();
}

observeFontScale();

const subscribeToFontScale = (listener: () => void): (() => void) => changeChannel.subscribe(listener);
const getFontScale = (): number => fontScale;

export const useFontScale: FontScale['useFontScale'] = () => useSyncExternalStore(subscribeToFontScale, getFontScale);

export const toFontLength: FontScale['toFontLength'] = (points, maxScale) => {
  const length = `${points / DEFAULT_REM_PIXELS}rem`;
  // react-native-web passes a string to CSS unchanged; React Native's style types allow only numbers.
  return (maxScale ? `min(${length}, ${points * maxScale}px)` : length) as unknown as number;
};
