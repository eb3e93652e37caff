import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { test as baseTest } from './fixtures';

/** Serves the app from an origin of its own, so that a test can publish a release that no other test receives. */
export const test = baseTest.extend({
  /** Maps a path to the script that is served in place of the build's. */
  scriptOverrides: ({}, provide) => provide(new Map()),

  async baseURL({ baseURL, scriptOverrides }, provide) {
    const server = createServer((request, response) => {
      const { url, method, headers } = request;
      if (scriptOverrides.has(url)) {
        response.writeHead(200, { 'content-type': 'text/javascript' }).end(scriptOverrides.get(url));
        return;
      }
      const upstreamRequest = sendRequest(baseURL + url, { method, headers, agent: false }, (upstreamResponse) =>
        upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers)),
      );
      upstreamRequest.on('error', () => response.destroy());
      response.on('close', () => upstreamRequest.destroy());
      request.pipe(upstreamRequest);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${server.address().port}`);
    server.close();
    server.closeAllConnections();
  },
});
