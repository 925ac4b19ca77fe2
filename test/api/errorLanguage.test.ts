import { randomUUID } from "node:crypto";
import type { ErrorBody } from "@rubrica/clinical/common";
import { describe, expect, test } from "vitest";
import { addAcceptLanguage, type ApiResponse, type HttpMethod } from "../support/apiClient";
import { findEnglishWords } from "../support/findEnglishWords";
import type { RecordIds } from "../support/populatedAccount";
import type { JsonSchema } from "../support/schemaArbitrary";
import { ID_REQUEST_BUILDERS } from "../support/signedInRoutes";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

type Operation = {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
};

const SIGNED_OUT_MESSAGES = {
  en: "You are signed out. Sign in again.",
  "pt-BR": "Sua sessão foi encerrada. Entre de novo.",
};

/** They hold no letters, because a message may quote its input. */
const BAD_VALUES = [undefined, null, -1, "", "7", "7\0", "7".repeat(201), Array(101).fill("7")];
const MALFORMED_BODIES = ["{", JSON.stringify(Array(10_001).fill(7)), " ".repeat(2 ** 20 + 1)];

/** A message may name the values that a field takes, such as “side-effect”. */
const QUOTED_API_VALUE = /“[a-z-]+”/g;

const server = setUpTestServer();

function fillSchema({ properties, items }: JsonSchema, value: unknown): unknown {
  if (items && !Array.isArray(value)) return [fillSchema(items, value)];
  if (!properties) return value;
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [name, fillSchema(schema, value)]),
  );
}

function listBadRequests(path: string, { parameters = [], requestBody }: Operation) {
  const url = path.replace(/\{\w+\}/g, () => randomUUID());
  const queryParameters = parameters.filter((parameter) => parameter.in === "query");
  const bodySchema = requestBody?.content["application/json"]?.schema;
  return [
    { url: path.replace(/\{\w+\}/g, "7"), json: undefined },
    ...BAD_VALUES.map((value) => ({
      url: `${url}?${new URLSearchParams(queryParameters.map(({ name }) => [name, `${value ?? ""}`]))}`,
      json: bodySchema && JSON.stringify(fillSchema(bodySchema, value)),
    })),
    ...(bodySchema ? MALFORMED_BODIES.map((json) => ({ url, json })) : []),
  ];
}

/** The messages of an error, or the text of an error page. */
function listErrorTexts({ status, body }: ApiResponse<ErrorBody | string>): string[] {
  if (status < 400) return [];
  if (typeof body === "string") return [body.replace(/<style>.*<\/style>|<[^>]+>/gs, " ")];
  return [body.message, ...Object.values(body.fields ?? {})];
}

describe("Accept-Language", () => {
  test.each([
    ["pt", "pt-BR"],
    ["pt-PT", "pt-BR"],
    ["pt-br", "pt-BR"],
    ["en;q=0.5, pt-BR;q=0.8", "pt-BR"],
    ["fr, pt;q=0.2", "pt-BR"],
    ["en-GB, pt-BR", "en"],
    ["pt;q=0.5, en", "en"],
    ["pt;q=0", "en"],
    ["fr", "en"],
    ["*", "en"],
    ["", "en"],
    [";;q=,=;pt?", "en"],
    ["constructor", "en"],
  ] as const)("%j selects %s", async (header, language) => {
    const { body } = await addAcceptLanguage(createClient(server), header).request("GET", "/me");
    expect(body).toEqual({ code: "signed_out", message: SIGNED_OUT_MESSAGES[language] });
  });

  test.each(["/verify", "/verify/UNKNOWN", "/d/unknown"])(
    "sets the language of %s",
    async (url) => {
      const client = addAcceptLanguage(createClient(server), "es, pt;q=0.8, en;q=0.5");
      expect(await client.request("GET", url)).toMatchObject({
        headers: { vary: "Accept-Language" },
        body: expect.stringContaining('<html lang="pt-BR">'),
      });
    },
  );
});

describe("in Portuguese", () => {
  test("no route refuses bad input in English", async () => {
    const account = addAcceptLanguage(await createAccount(server), "pt-BR");
    const { paths } = await account.get<{ paths: Record<string, Record<string, Operation>> }>(
      "/openapi.json",
    );
    // It takes no input, and would end the session.
    delete paths["/auth/signout"];

    const texts = new Set<string>();
    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, operation] of Object.entries(operations)) {
        for (const { url, json } of listBadRequests(path, operation)) {
          const response = await account.request<ErrorBody | string>(
            method.toUpperCase() as HttpMethod,
            url,
            json === undefined ? undefined : Buffer.from(json),
            { "content-type": "application/json" },
          );
          for (const text of listErrorTexts(response)) texts.add(text);
        }
      }
    }

    expect(texts).not.toContain(SIGNED_OUT_MESSAGES["pt-BR"]);
    expect(texts).toContain("Use no máximo 100 itens.");
    const sentences = [...texts].map((text) => text.replace(QUOTED_API_VALUE, ""));
    expect(sentences.filter((text) => findEnglishWords(text).length > 0)).toEqual([]);
  }, 60_000);

  test("every route says that an unknown record was not found", async () => {
    const account = addAcceptLanguage(await createAccount(server), "pt-BR");
    const unknownIds = new Proxy({} as RecordIds, { get: () => randomUUID() });

    for (const [route, buildRequest] of Object.entries(ID_REQUEST_BUILDERS)) {
      const { url, body, headers } = buildRequest(unknownIds, account.pin);
      const response = await account.request(route.split(" ")[0] as HttpMethod, url, body, headers);
      expect(response.body, route).toEqual({
        code: "not_found",
        message: expect.stringMatching(
          /^Este .+ não foi encontrado\.$|^Esta .+ não foi encontrada\.$/,
        ),
      });
    }
  });

  test("a field's error is its own message, not the generic one", async () => {
    const client = addAcceptLanguage(createClient(server), "pt-BR");
    const { body } = await client.request("POST", "/auth/signin", { email: "7", password: "" });
    expect(body).toEqual({
      code: "invalid",
      message: "Informe um e-mail válido. Informe sua senha.",
      fields: { email: "Informe um e-mail válido.", password: "Informe sua senha." },
    });
  });
});
