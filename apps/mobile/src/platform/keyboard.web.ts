import { useSyncExternalStore } from 'react';
import type { UseKeyboardHeight } from './keyboard.types';
import { createLocalChannel } from './local-channel';

const heightChannel = createLocalChannel<void>();
/** Cached, because measuring it during a render would force a layout. */
let keyboardHeight = 0;

/** Safari lays its keyboard over the page instead of resizing it. Pinch zoom also shrinks the visual viewport. */
function measureKeyboard(this: VisualViewport): void {
  const coveredHeight = Math.floor(document.documentElement.clientHeight - this.height - this.offsetTop);
  keyboardHeight = this.scale === 1 ? Math.max(0, coveredHeight) : 0;
  heightChannel.publish();
}

window.visualViewport?.addEventListener('resize', measureKeyboard);
window.visualViewport?.addEventListener('scroll', measureKeyboard);

export const useKeyboardHeight: UseKeyboardHeight = () =>
  useSyncExternalStore(heightChannel.subscribe, () => keyboardHeight);
