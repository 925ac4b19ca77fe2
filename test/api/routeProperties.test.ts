import fc from "fast-check";
import { expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { listAllItems } from "../support/pages";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { createSchemaArbitrary, type ValueHints } from "../support/schemaArbitrary";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const REQUESTS_PER_ROUTE = Number(process.env.REQUESTS_PER_ROUTE ?? 40);

const server = setUpTestServer();

async function createFixture() {
  const account = await createAccount(server);
  const patient = await createPatient(account);
  const draft = await createDraft(account, patient.id);
  const prescription = await issueDocument(
    account,
    patient.id,
    buildPrescriptionBody({ drugName: "Warfarin" }),
  );
  return { account, patient, draft, prescription };
}

function createHints(path: string, { account, patient, draft, prescription }): ValueHints {
  const valuesByName = new Map<string, unknown[]>([
    ["patientId", [patient.id]],
    ["courseId", [prescription.prescriptionItems[0].id]],
    ["replacesId", [null, prescription.id]],
    ["templateId", [null]],
    ["protocolId", [null]],
    ["patientSignature", [null]],
    ["revision", [1, 2, 3]],
    ["email", [account.email]],
    ["phone", ["(11) 98765-4321"]],
    ["drugName", ["Ibuprofen", "warfarin 5mg", "unknown"]],
    ["cursor", [undefined, Buffer.from('["\\u0000",1e99,""]').toString("base64url")]],
    ["path:id", path.startsWith("/patients") ? [patient.id] : [draft.id, prescription.id]],
  ]);

  return (name, schema) => {
    const values = valuesByName.get(name);
    if (values) return fc.constantFrom(...values);
    if (schema.format === "uuid") return fc.uuid({ version: 4 });
    if (/date$|start$|^from$|^to$/i.test(name))
      return fc.constantFrom("1900-01-01", "2020-02-29", prescription.date, "2199-12-31");
    return undefined;
  };
}

function encodeParameter(value: unknown) {
  return encodeURIComponent(
    (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed(),
  );
}

function createRequestArbitrary(path: string, operation, getHint: ValueHints) {
  function createParameterArbitrary(location: "path" | "query") {
    const parameters = (operation.parameters ?? []).filter(
      (parameter) => parameter.in === location,
    );
    const model = parameters.map(({ name, schema }) => [
      name,
      createSchemaArbitrary(schema, getHint, name === "id" ? "path:id" : name),
    ]);
    return fc.record(Object.fromEntries(model), {
      requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name),
    });
  }

  const bodySchema =
    operation.requestBody && Object.values(operation.requestBody.content)[0].schema;
  return fc
    .tuple(
      createParameterArbitrary("path"),
      createParameterArbitrary("query"),
      bodySchema ? createSchemaArbitrary(bodySchema, getHint) : fc.constant(undefined),
    )
    .map(([pathValues, queryValues, body]) => {
      const query = Object.entries(queryValues)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${encodeParameter(value)}`);
      const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeParameter(pathValues[name]))}?${query.join("&")}`;
      return { url, json: JSON.stringify(body) };
    });
}

/** Reads back whatever the generated writes stored. */
async function listReadUrls(account: TestAccount, patientId: string) {
  const documents = await listAllItems(account, "/documents?limit=200").catch(() => []);
  return [
    "/documents",
    "/patients",
    "/templates",
    "/protocols",
    ...["history?includeOverview=true", "medications", "fhir"].map(
      (part) => `/patients/${patientId}/${part}`,
    ),
    ...documents.map(({ id }) => `/documents/${id}/preview`),
  ];
}

test("no generated request to any route causes a server error", async () => {
  const { paths } = await createClient(server).get("/openapi.json");
  const failures = [];

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const fixture = await createFixture();
      const { account, patient } = fixture;
      const requests = fc.sample(
        createRequestArbitrary(path, operation, createHints(path, fixture)),
        REQUESTS_PER_ROUTE,
      );

      for (const { url, json } of requests) {
        const headers = json ? { "content-type": "application/json" } : {};
        const { status } = await account.request(
          method.toUpperCase(),
          url,
          json && Buffer.from(json),
          headers,
        );
        if (status >= 500) failures.push(`${method} ${url} ${json}`);
      }
      for (const url of method === "get" ? [] : await listReadUrls(account, patient.id)) {
        const { status } = await account.request("GET", url);
        if (status >= 500) failures.push(`GET ${url} after ${method} ${path}`);
      }
    }
  }

  expect(failures).toEqual([]);
}, 600_000);
