import { afterEach, beforeEach, describe, expect, it } from "vitest";
import type { DrugFactsSource } from "../../apps/server/src/pubChem/drugFactsSource";
import { createPubChemClient } from "../../apps/server/src/pubChem/pubChemClient";
import { startHttpStub, type HttpStub } from "../support/httpStub";

let pubChem: HttpStub;
let client: DrugFactsSource;

beforeEach(async () => {
  pubChem = await startHttpStub(503);
  client = createPubChemClient(`${pubChem.url}/rest/pug`);
});

afterEach(() => pubChem.stop());

function setResponse(statusCode: number, body: string, headers = {}) {
  pubChem.handleRequest = (_request, response) => response.writeHead(statusCode, headers).end(body);
}

function setProperties(...compounds: object[]) {
  setResponse(200, JSON.stringify({ PropertyTable: { Properties: compounds } }));
}

describe("the PubChem client", () => {
  it("sends the name as one path segment", async () => {
    await client.fetchFacts("folic acid/x?");
    expect(pubChem.requests.map(({ url }) => url)).toEqual([
      "/rest/pug/compound/name/folic%20acid%2Fx%3F/property/MolecularFormula,MolecularWeight,IUPACName/JSON",
    ]);
  });

  it("takes the first of several compounds", async () => {
    setProperties({ CID: 2244 }, { CID: 5 });
    expect(await client.fetchFacts("aspirin")).toMatchObject({ cid: 2244 });
  });

  it("accepts a numeric weight and omitted properties", async () => {
    setProperties({ CID: 2244, MolecularWeight: 180.16 });
    expect(await client.fetchFacts("aspirin")).toEqual({
      cid: 2244,
      formula: null,
      weight: "180.16",
      iupacName: null,
    });
  });

  it.each([
    ["an unknown name", 404, '{"Fault":{"Code":"PUGREST.NotFound"}}'],
    ["a busy server", 503, "<html>Too many requests</html>"],
    ["HTML with status 200", 200, "<html>Maintenance</html>"],
    ["an empty table", 200, '{"PropertyTable":{"Properties":[]}}'],
    ["compound id 0", 200, '{"PropertyTable":{"Properties":[{"CID":0}]}}'],
  ])("returns null for %s", async (_description, statusCode, body) => {
    setResponse(statusCode, body);
    expect(await client.fetchFacts("aspirin")).toBeNull();
  });

  it("returns null when the body stalls until the signal aborts", async () => {
    pubChem.handleRequest = (_request, response) => response.writeHead(200).write("{");
    expect(await client.fetchFacts("aspirin", AbortSignal.timeout(200))).toBeNull();
  });

  it.each([
    [503, { "retry-after": "30" }],
    [503, {}],
    [429, {}],
    [429, { "retry-after": "soon" }],
  ])("pauses after a %i with the headers %j", async (statusCode, headers) => {
    setResponse(statusCode, "", headers);
    await client.fetchFacts("aspirin");
    await client.fetchSynonyms("nuprin");
    expect(pubChem.requests).toHaveLength(1);
  });

  it("resumes once Retry-After has passed", async () => {
    setResponse(503, "", { "retry-after": "1" });
    await client.fetchFacts("aspirin");
    setProperties({ CID: 2244 });
    await expect.poll(() => client.fetchFacts("aspirin")).toMatchObject({ cid: 2244 });
  });

  it("does not pause after an unknown name", async () => {
    setResponse(404, "");
    await client.fetchFacts("aspirn");
    await client.fetchFacts("aspirin");
    expect(pubChem.requests).toHaveLength(2);
  });
});
