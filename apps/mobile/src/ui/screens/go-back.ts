import { router } from 'expo-router';

let backPath: string | null = null;

/** Makes `goBack` open `path` in place of the previous screen, until it is called with null. */
export function setBackPath(path: string | null): void {
  backPath = path;
}

export function goBack(): void {
  if (backPath) router.dismissTo(backPath);
  else if (router.canGoBack()) router.back();
  else router.replace('/');
}
