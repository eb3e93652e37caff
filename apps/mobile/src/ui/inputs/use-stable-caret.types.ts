import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** Returns the ref of an input whose text is reformatted to `value` while it is typed, so that its caret stays at the edit. */
export type UseStableCaret = (value: string) => Ref<TextInput>;
