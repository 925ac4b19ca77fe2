import { expect, onTestFinished, test } from "vitest";
import { findFreePort } from "../../../../test/support/freePort";
import { startHttpStub } from "../../../../test/support/httpStub";
import { createGatewaySmsSender } from "./smsSender";

const MESSAGE = { to: "+5511987654321", text: "Hello" };

async function startGateway() {
  const gateway = await startHttpStub(202);
  onTestFinished(gateway.stop);
  return { gateway, sender: createGatewaySmsSender(gateway.url, "gateway-token") };
}

test("the request carries the gateway token", async () => {
  const { gateway, sender } = await startGateway();
  await sender.send(MESSAGE);
  expect(gateway.requests[0]!.headers.authorization).toBe("Bearer gateway-token");
});

test("a redirect is not acceptance", async () => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) =>
    response.writeHead(302, { location: "/login" }).end();
  await expect(sender.send(MESSAGE)).rejects.toThrow("HTTP 302");
});

test.each([
  [400, "refused"],
  [401, "refused"],
  [408, "unavailable"],
  [429, "unavailable"],
  [502, "unavailable"],
])("HTTP %i is %s", async (statusCode, reason) => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) => response.writeHead(statusCode).end();
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ details: { reason } });
});

test("a proxy's error page is reduced to its status", async () => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) =>
    response.writeHead(502).end("<html><head><title>502 Bad Gateway</title></head></html>");
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({
    message: "HTTP 502: Bad Gateway",
    details: { errorType: "sms_error_response" },
  });
});

test("an error body that does not end is read only in part", async () => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) =>
    response.writeHead(500).write("Out of memory. ".repeat(1000));
  await expect(sender.send(MESSAGE)).rejects.toThrow("HTTP 500: Out of memory.");
});

test("Retry-After may be a date", async () => {
  const { gateway, sender } = await startGateway();
  const retryAfter = new Date(Date.now() + 3_600_000).toUTCString();
  gateway.handleRequest = (_request, response) =>
    response.writeHead(429, { "retry-after": retryAfter }).end();
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({
    details: { retryAfterSeconds: expect.closeTo(3600, -2) },
  });
});

test("a refused connection is unavailable", async () => {
  const sender = createGatewaySmsSender(`http://127.0.0.1:${await findFreePort()}`, undefined);
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ details: { reason: "unavailable" } });
});

test("a connection that drops after the request is unconfirmed", async () => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) => response.destroy();
  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ details: { reason: "unconfirmed" } });
});
