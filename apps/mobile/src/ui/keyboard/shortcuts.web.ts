import { useEffect } from 'react';
import type { Shortcuts } from './shortcuts.types';

export const formatShortcut: Shortcuts['formatShortcut'] = (key) =>
  navigator.userAgent.includes('Mac') ? `⌘${key}` : `Ctrl ${key}`;

export const isShortcut: Shortcuts['isShortcut'] = (event, key) =>
  (event.ctrlKey || event.metaKey) && !event.shiftKey && !event.altKey && event.key.toUpperCase() === key;

export const useUndoShortcut: Shortcuts['useUndoShortcut'] = (onUndo) => {
  useEffect(() => {
    if (!onUndo) return undefined;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (!isShortcut(event, 'Z') || document.activeElement?.matches(':read-write')) return;
      event.preventDefault();
      onUndo();
    };
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onUndo]);
};
