/** Returns the height that the on-screen keyboard covers, from the bottom edge of the window; 0 while it is closed. */
export type UseKeyboardHeight = () => number;
