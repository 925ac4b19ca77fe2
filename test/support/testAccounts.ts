import { randomUUID } from "node:crypto";
import type { Updateable } from "kysely";
import { hashPassword, hashPin } from "../../apps/server/src/auth/secretHashing";
import { createSession } from "../../apps/server/src/auth/sessions";
import type { Database } from "../../apps/server/src/db/database";
import { createApiClient, decodeBody, type ApiClient, type TestAccount } from "./apiClient";
import { generateClientAddress, generateCredentials } from "./credentials";
import type { TestServer } from "./testServer";

/** An in-process client with its own remote address. */
export function createClient(server: TestServer, token?: string): ApiClient {
  const remoteAddress = generateClientAddress();
  return createApiClient(async (request) => {
    const { statusCode, headers, rawPayload } = await server.app.inject({
      ...request,
      remoteAddress,
    });
    return { status: statusCode, headers, body: decodeBody(rawPayload, headers["content-type"]) };
  }, token);
}

/** Inserts a doctor in São Paulo, with a PIN and a session that outlasts any `setTime`. */
export async function createAccount(
  server: TestServer,
  columns: Updateable<Database["professionals"]> = {},
): Promise<TestAccount> {
  const { ownerDb, settings, clock } = server.context;
  const credentials = generateCredentials();
  const { id, name } = await ownerDb
    .insertInto("professionals")
    .values({
      id: randomUUID(),
      email: credentials.email,
      password_hash: await hashPassword(credentials.password),
      pin_hash: await hashPin(credentials.pin, settings.appSecret),
      name: "Marta Lima",
      profession: "doctor",
      council_number: "123456",
      council_state: "SP",
      time_zone: "America/Sao_Paulo",
      created_at: clock.now(),
      ...columns,
    })
    .returning(["id", "name"])
    .executeTakeFirstOrThrow();
  const token = await createSession(ownerDb, id, new Date("2100-01-01"));
  return { ...createClient(server, token), ...credentials, id, name, token };
}
