import { expect, onTestFinished, test } from "vitest";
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

test("a dropped connection rejects with a message that names the gateway", async () => {
  const { gateway, sender } = await startGateway();
  gateway.handleRequest = (_request, response) => response.destroy();
  await expect(sender.send(MESSAGE)).rejects.toThrow("The SMS gateway did not answer.");
});
