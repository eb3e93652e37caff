import type { Role } from 'react-native';

interface Control {
  role: Role;
  href?: string;
  onPress?: () => void;
}

/** Returns the `Pressable` props that give a control the keys of its `role`. */
export type GetKeyProps = (control: Control) => object | undefined;
