import { listBundledRules, type AlertReport, type DrugRules } from "@rubrica/clinical/alerts";
import { describe, expect, it, onTestFinished } from "vitest";
import { loadBundledRules } from "../../apps/server/src/decisionSupport/interactionRules";
import { setUpAccount } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);

function checkDrugs(drugs: string[], allergies?: string[]) {
  return account.post<AlertReport>("/decision-support/check", { drugs, allergies });
}

describe("POST /decision-support/check", () => {
  it("reports an interaction between two brands", async () => {
    expect(await checkDrugs(["Marevan 5 mg", "Flagyl 400 mg"])).toMatchObject({
      alerts: [{ kind: "interaction", severity: "major", itemIndexes: [0, 1] }],
      unchecked: [],
    });
  });

  it("reports an interaction between two medicines of one entry", async () => {
    expect(await checkDrugs(["metformin", "clopidogrel, omeprazole"])).toMatchObject({
      alerts: [{ kind: "interaction", severity: "moderate", itemIndexes: [1] }],
      unchecked: [],
    });
  });

  it("applies a form to only its own medicine of an entry", async () => {
    const { alerts } = await checkDrugs(["ibuprofen, warfarin, nystatin cream"]);
    expect(alerts).toMatchObject([{ severity: "major" }]);
  });

  it("reports an allergy by class", async () => {
    const { alerts } = await checkDrugs(["amoxicillin"], ["PENICILLIN"]);
    expect(alerts).toMatchObject([{ kind: "allergy", severity: "major" }]);
  });

  it("lists unrecognised names while PubChem is down", async () => {
    expect(await checkDrugs(["Zorbamine 5 mg"], ["penicilin"])).toEqual({
      alerts: [],
      unchecked: ["Zorbamine 5 mg", "penicilin"],
    });
  });

  it.each([
    ["101 drugs", Array(101).fill("aspirin")],
    ["102 drugs in 51 entries", Array(51).fill("aspirin, warfarin")],
    ["a name of 201 characters", ["a".repeat(201)]],
    ["a NUL character", ["aspirin\0"]],
  ])("refuses %s", async (_description, drugs) => {
    const response = await account.request("POST", "/decision-support/check", { drugs });
    expect(response.status).toBe(422);
  });
});

describe("GET /decision-support/rules", () => {
  it("lists each ingredient of a combination", async () => {
    const { ingredients } = await account.get<DrugRules>("/decision-support/rules?name=Tylex");
    expect(ingredients.map(({ name }) => name)).toEqual(["Paracetamol", "Codeine"]);
  });

  it("includes the rules of the ingredient's classes", async () => {
    const { ingredients } = await account.get<DrugRules>("/decision-support/rules?name=varfarina");
    expect(ingredients[0]!.interactionRules).toContainEqual(
      expect.objectContaining({
        severity: "major",
        counterparts: expect.arrayContaining(["NSAIDs"]),
      }),
    );
  });

  it("says that an unknown name is not recognised", async () => {
    expect(await account.get("/decision-support/rules?name=constructor")).toEqual({
      isFullyRecognised: false,
      ingredients: [],
    });
  });
});

describe("the interaction rule table", () => {
  it("holds each bundled rule once after concurrent loads", async () => {
    const { ownerDb } = server.context;
    await Promise.all([loadBundledRules(ownerDb), loadBundledRules(ownerDb)]);
    const rows = await ownerDb.selectFrom("interaction_rules").select("id").execute();
    expect(rows).toHaveLength(listBundledRules().length);
  });

  it("is the source of a check's rules", async () => {
    const { ownerDb } = server.context;
    onTestFinished(() => loadBundledRules(ownerDb));
    await ownerDb
      .insertInto("interaction_rules")
      .values({
        ingredient_a: "metformin",
        ingredient_b: "statins",
        severity: "minor",
        message: "Test rule.",
        message_pt_br: "Regra de teste.",
      })
      .execute();
    const { alerts } = await checkDrugs(["simvastatin", "metformin"]);
    expect(alerts).toMatchObject([{ message: "simvastatin with metformin. Test rule." }]);
  });
});
