import { expect, test } from "vitest";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

test("/health answers when the database does", async () => {
  expect(await createClient(server).get("/health")).toEqual({ status: "ok" });
});

test("/openapi.json gives every call a summary", async () => {
  const { paths } = await createClient(server).get("/openapi.json");

  const undocumentedPaths = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some((operation) => !operation.summary),
  );

  expect(paths).toHaveProperty("/health");
  expect(undocumentedPaths).toEqual([]);
});

test("an unknown address gets the documented error shape", async () => {
  const response = await createClient(server).request("GET", "/unknown");

  expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
});
