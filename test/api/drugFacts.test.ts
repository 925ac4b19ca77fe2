import type { AlertReport } from "@rubrica/clinical/alerts";
import type { DrugFactsReport } from "@rubrica/clinical/drugs";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { setUpAccount } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const ASPIRIN_FACTS = {
  cid: 2244,
  formula: "C9H8O4",
  weight: "180.16",
  iupacName: "2-acetyloxybenzoic acid",
};
const ASPIRIN_RESPONSE = {
  PropertyTable: {
    Properties: [
      {
        CID: 2244,
        MolecularFormula: "C9H8O4",
        MolecularWeight: "180.16",
        IUPACName: "2-acetyloxybenzoic acid",
      },
    ],
  },
};
const NUPRIN_RESPONSE = {
  InformationList: { Information: [{ CID: 3672, Synonym: ["ibuprofen", "15687-27-1", "Nuprin"] }] },
};

const server = setUpTestServer();
const account = setUpAccount(server);

beforeEach(async () => {
  server.pubChem.requests.length = 0;
  await server.context.ownerDb.deleteFrom("drug_info_cache").execute();
  await server.context.ownerDb.deleteFrom("drug_synonym_cache").execute();
});

function setPubChemResponse(statusCode: number, body: object = {}) {
  server.pubChem.handleRequest = (_request, response) =>
    response.writeHead(statusCode).end(JSON.stringify(body));
}

async function getCompounds(name: string) {
  return (await account.get<DrugFactsReport>(`/decision-support/facts?name=${name}`)).compounds;
}

async function cacheStaleAspirinFacts() {
  setPubChemResponse(200, ASPIRIN_RESPONSE);
  await getCompounds("aspirin");
  await server.context.ownerDb
    .updateTable("drug_info_cache")
    .set({ fetched_at: new Date(0) })
    .execute();
}

function checkDrugs(drugs: string[], allergies: string[] = []) {
  return account.post<AlertReport>("/decision-support/check", { drugs, allergies });
}

describe("GET /decision-support/facts", () => {
  it("returns the facts of the ingredient behind a name", async () => {
    setPubChemResponse(200, ASPIRIN_RESPONSE);
    expect(await getCompounds("AAS")).toEqual([{ name: "aspirin", facts: ASPIRIN_FACTS }]);
  });

  it("answers a repeated look-up from the cache", async () => {
    setPubChemResponse(200, ASPIRIN_RESPONSE);
    await getCompounds("aspirin");
    await getCompounds("Aspirina");
    expect(server.pubChem.requests).toHaveLength(1);
  });

  it("has no facts when PubChem is down and nothing is cached", async () => {
    expect(await getCompounds("aspirin")).toEqual([{ name: "aspirin", facts: null }]);
  });

  it.each([404, 503, 200])(
    "returns a stale entry after an empty %i response",
    async (statusCode) => {
      await cacheStaleAspirinFacts();
      setPubChemResponse(statusCode);
      await getCompounds("aspirin");
      expect(await getCompounds("aspirin")).toEqual([{ name: "aspirin", facts: ASPIRIN_FACTS }]);
    },
  );

  it("has no facts when PubChem never answers", async () => {
    server.pubChem.handleRequest = () => {};
    expect(await getCompounds("aspirin")).toEqual([{ name: "aspirin", facts: null }]);
  });

  it("refreshes a stale entry", async () => {
    await cacheStaleAspirinFacts();
    setPubChemResponse(200, {
      PropertyTable: { Properties: [{ CID: 2244, MolecularWeight: "180.2" }] },
    });
    expect(await getCompounds("aspirin")).toMatchObject([{ facts: { weight: "180.2" } }]);
  });
});

describe("the rate of requests to PubChem", () => {
  it("spreads three look-ups over half a second", async () => {
    setPubChemResponse(404);
    const startTimeMs = performance.now();
    await checkDrugs(["Nuprin", "Vimpat", "Anadin"]);
    expect(server.pubChem.requests).toHaveLength(3);
    expect(performance.now() - startTimeMs).toBeGreaterThan(490);
  });

  it("is shared with other servers through the database", async () => {
    const setSlotExpiry = (timeMs: number) =>
      server.context.pool.query("UPDATE rate_limits SET expire = $1", [timeMs]);
    await getCompounds("aspirin");
    await setSlotExpiry(Date.now() + 60_000);
    onTestFinished(async () => void (await setSlotExpiry(0)));

    await getCompounds("ibuprofen");

    expect(server.pubChem.requests).toHaveLength(1);
  });
});

describe("a name that the bundled list lacks", () => {
  it("raises the alerts of PubChem's compound, and stays unchecked for any other ingredient", async () => {
    setPubChemResponse(200, NUPRIN_RESPONSE);
    expect(await checkDrugs(["Nuprin 200 mg", "warfarin"])).toMatchObject({
      alerts: [{ severity: "major" }],
      unchecked: ["Nuprin 200 mg"],
    });
  });

  it("stays unchecked when PubChem knows it but the list has no such ingredient", async () => {
    setPubChemResponse(200, { InformationList: { Information: [{ Synonym: ["lacosamide"] }] } });
    expect((await checkDrugs(["Vimpat"])).unchecked).toEqual(["Vimpat"]);
  });

  it("is all that PubChem receives", async () => {
    await checkDrugs(["Nuprin 200 mg for Ana Teste", "warfarin"], ["shellfish"]);
    expect(server.pubChem.requests).toMatchObject([
      { url: "/compound/name/nuprin/synonyms/JSON", body: "" },
    ]);
  });

  it("is not sent for a signed-out request", async () => {
    await account.post("/auth/signout");
    await account.request("POST", "/decision-support/check", { drugs: ["Nuprin"] });
    expect(server.pubChem.requests).toEqual([]);
  });

  it("is resolved from the cache in a preview", async () => {
    setPubChemResponse(200, NUPRIN_RESPONSE);
    await checkDrugs(["Nuprin"]);
    setPubChemResponse(503);
    const patient = await createPatient(account, { allergies: ["NSAIDs"] });
    const draft = await createDraft(
      account,
      patient.id,
      buildPrescriptionBody({ drugName: "Nuprin" }),
    );
    expect(await account.get(`/documents/${draft.id}/preview`)).toMatchObject({
      alerts: [{ kind: "allergy" }],
      unchecked: ["Nuprin"],
    });
  });

  it("is not looked up by preview or issue", async () => {
    const patient = await createPatient(account);
    await issueDocument(account, patient.id, buildPrescriptionBody({ drugName: "Nuprin" }));
    expect(server.pubChem.requests).toEqual([]);
  });

  it("does not delay the editor's alerts until PubChem answers", async () => {
    let isLookupClosed = false;
    server.pubChem.handleRequest = (_request, response) =>
      response.on("close", () => (isLookupClosed = true));
    await account.post("/decision-support/check-prescription", {
      patientId: null,
      items: [{ drugName: "Nuprin" }],
    });
    expect(isLookupClosed).toBe(false);
  });
});
