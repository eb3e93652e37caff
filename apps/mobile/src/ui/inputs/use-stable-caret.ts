import type { UseStableCaret } from './use-stable-caret.types';

/** A native input keeps its caret when its text is replaced. */
export const useStableCaret: UseStableCaret = () => null;
