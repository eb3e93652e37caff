import type { IncomingMessage } from 'node:http';

/** Screens and API routes share paths such as `/groups`; a browser navigation always gets the web app. */
export function rewriteNavigationUrl({ method, headers, url = '/' }: IncomingMessage): string {
  const isNavigation = (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');
  return isNavigation && !/^\/(auth|\.well-known)\//.test(url) ? '/' : url;
}
