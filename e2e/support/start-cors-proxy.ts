import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";

const CORS_HEADERS = { "access-control-allow-origin": "*", "access-control-allow-headers": "*" };

/**
 * Forwards requests to the production server at `serverUrl`, which sends no CORS headers because a phone needs none.
 * `page.route` cannot do this: Chromium does not expose the file parts of an intercepted request.
 */
export async function startCorsProxy(serverUrl: string) {
  const proxy = createServer((request, response) => {
    const { method, headers, url: path } = request;
    if (method === "OPTIONS") {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const serverRequest = sendRequest(serverUrl, { method, headers, path }, (serverResponse) => {
      response.writeHead(serverResponse.statusCode, { ...serverResponse.headers, ...CORS_HEADERS });
      serverResponse.pipe(response);
    });
    request.pipe(serverRequest).on("error", (error) => response.destroy(error));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
