import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** The part of `fetch` that the app uses. jest-expo replaces the global one with a mock of the native module. */
export function fetchOverHttp(url, { body, ...options }) {
  return new Promise((resolve, reject) => {
    request(url, { ...options, agent: false }, (response) =>
      resolve({ status: response.statusCode, text: () => text(response) }),
    )
      .on('error', reject)
      .end(body);
  });
}
