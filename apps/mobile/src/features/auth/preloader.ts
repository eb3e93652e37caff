interface Preloader<Value> {
  /** Starts loading the next value. After a failure `takeValue` loads it again. */
  preloadValue: () => void;
  /** Hands out each value once, and preloads the next. A preloaded value resolves within the current task. */
  takeValue(): Promise<Value>;
}

export function createPreloader<Value>(loadValue: () => Promise<Value>): Preloader<Value> {
  let nextValue: Value | undefined;
  function preloadValue(): void {
    loadValue().then(
      (value) => (nextValue = value),
      () => undefined,
    );
  }
  return {
    preloadValue,
    async takeValue() {
      const value = nextValue ?? (await loadValue());
      nextValue = undefined;
      preloadValue();
      return value;
    },
  };
}
