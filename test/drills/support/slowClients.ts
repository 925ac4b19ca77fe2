import { once } from "node:events";
import { request, type ClientRequest, type IncomingMessage, type RequestOptions } from "node:http";
import { onTestFinished } from "vitest";

function openRequest(url: string, token: string, options: RequestOptions = {}): ClientRequest {
  const headers = { authorization: `Bearer ${token}`, ...options.headers };
  const clientRequest = request(url, { ...options, headers });
  // Either side cuts these connections on purpose.
  clientRequest.on("error", () => {});
  onTestFinished(() => void clientRequest.destroy());
  return clientRequest;
}

export async function waitForResponse(clientRequest: ClientRequest): Promise<IncomingMessage> {
  const [response] = (await once(clientRequest, "response")) as [IncomingMessage];
  return response.on("error", () => {});
}

/** Resolves to the response once its headers arrive, and leaves its body unread. */
export function startStalledDownload(url: string, token: string): Promise<IncomingMessage> {
  return waitForResponse(openRequest(url, token).end());
}

/** Sends all of `content` but its last byte. */
export function startStalledUpload(
  url: string,
  token: string,
  content: Buffer,
  { method = "PUT", contentType = "application/pdf" } = {},
): ClientRequest {
  const headers = { "content-type": contentType, "content-length": content.length };
  const clientRequest = openRequest(url, token, { method, headers });
  clientRequest.write(content.subarray(0, -1));
  return clientRequest;
}
