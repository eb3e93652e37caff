import type { GetKeyProps } from './key-props.types';

/** Android and iOS handle a hardware keyboard by themselves. */
export const getKeyProps: GetKeyProps = () => undefined;
