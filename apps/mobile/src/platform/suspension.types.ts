/** Calls `listener` when the app may be ended without further notice. Returns the function that unsubscribes. */
export type SubscribeToSuspension = (listener: () => void) => () => void;
