import { router } from 'expo-router';

let backHandler: (() => void) | null = null;

/** Makes `goBack` call `handler` instead of popping the stack, until it is called with null. */
export function setBackHandler(handler: (() => void) | null): void {
  backHandler = handler;
}

export function goBack(): void {
  if (backHandler) backHandler();
  else if (router.canGoBack()) router.back();
  else router.replace('/');
}
