import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

export type StubRequest = { url: string; headers: IncomingHttpHeaders; body: string };

export type HttpStub = {
  url: string;
  requests: StubRequest[];
  /** When set, replaces the default empty response. */
  handleRequest: ((request: StubRequest, response: ServerResponse) => void) | null;
  stop(): Promise<void>;
};

/** A loopback HTTP server that records its requests. */
export async function startHttpStub(defaultStatusCode: number): Promise<HttpStub> {
  const server = createServer(async (message, response) => {
    const request = { url: message.url ?? "", headers: message.headers, body: await text(message) };
    stub.requests.push(request);
    if (stub.handleRequest) stub.handleRequest(request, response);
    else response.writeHead(defaultStatusCode).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const stub: HttpStub = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    handleRequest: null,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  return stub;
}
