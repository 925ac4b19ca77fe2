import { expect, test } from "vitest";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const CHECK_LIMIT = 30;

/** Resolves to the status of the first check past the limit, each forwarded for another client. */
async function checkCodesThrough(remoteAddress: string) {
  let statusCode;
  for (let index = 0; index <= CHECK_LIMIT; index += 1) {
    const headers = { "x-forwarded-for": `198.51.100.${index}` };
    ({ statusCode } = await server.app.inject({ url: "/verify/ABCD2345", remoteAddress, headers }));
  }
  return statusCode;
}

test("clients behind a loopback proxy have separate rate limits", async () => {
  expect(await checkCodesThrough("127.0.0.1")).toBe(404);
});

test("a forwarded address from any other peer is ignored", async () => {
  expect(await checkCodesThrough("203.0.113.9")).toBe(429);
});
