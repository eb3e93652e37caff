interface DialogChoice<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** One or two: Android's alert has room for three buttons, the cancel button included. */
  choices: [DialogChoice<Value>] | [DialogChoice<Value>, DialogChoice<Value>];
  cancelLabel?: string;
}

/** Asks the user to choose, and resolves to null when they cancel. */
export type AskChoice = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;
