import { router } from 'expo-router';

interface LinkProps {
  role: 'link';
  href: string;
  onPress: () => void;
}

/** Returns the props that make a pressable component a link to the app's screen at `href`. */
export function getLinkProps(href: string): LinkProps {
  return { role: 'link', href, onPress: () => router.navigate(href) };
}
