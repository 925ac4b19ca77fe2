import {
  describeIngredientRules,
  listBundledRules,
  type AlertReport,
  type DrugRules,
} from "@rubrica/clinical/alerts";
import { getDrugList } from "@rubrica/clinical/drugs";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { getPreview, requestIssue } from "../support/documentRequests";
import { findEnglishWords } from "../support/findEnglishWords";
import { buildPrescriptionBody, createDraft, issueDocument } from "../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const portugueseAccount = createBeforeEach(async () => addAcceptLanguage(account, "pt-BR"));
const patient = setUpPatient(account);

beforeEach(() => server.setTime("2027-03-10T12:00:00Z"));

const INTERACTING_BODY = buildPrescriptionBody({ drugName: "Marevan" }, { drugName: "Ibuprofeno" });
const ENGLISH_ALERT =
  "Marevan (warfarin) with Ibuprofeno. Risk of serious bleeding. For pain, prefer paracetamol.";
const PORTUGUESE_ALERT =
  "Marevan (varfarina) com Ibuprofeno. Risco de sangramento grave. Para dor, prefira paracetamol.";

describe("decision support in Portuguese", () => {
  test("words an interaction", async () => {
    const { alerts } = await portugueseAccount.post<AlertReport>("/decision-support/check", {
      drugs: ["Marevan", "Ibuprofeno"],
    });
    expect(alerts).toMatchObject([{ message: PORTUGUESE_ALERT }]);
  });

  test("says when an earlier medicine was prescribed", async () => {
    const earlierBody = buildPrescriptionBody({ drugName: "Varfarina", durationDays: 7 });
    await issueDocument(account, patient.id, earlierBody);

    const { alerts } = await portugueseAccount.post<AlertReport>(
      "/decision-support/check-prescription",
      { patientId: patient.id, items: [{ drugName: "AAS" }] },
    );

    expect(alerts[0]!.message).toContain("Varfarina (prescrição de 10/03/2027, até 16/03/2027)");
  });

  test("names a brand's ingredient and class", async () => {
    const rules = await portugueseAccount.get<DrugRules>("/decision-support/rules?name=Marevan");
    expect(rules.ingredients).toMatchObject([{ name: "Varfarina", classLabel: "Anticoagulantes" }]);
  });

  test("has no English in the rules of any ingredient", () => {
    const bundledRules = listBundledRules();
    const texts = [...getDrugList().ingredientsById.values()]
      .map((ingredient) => describeIngredientRules(ingredient, bundledRules, "pt-BR"))
      .flatMap(({ name, classLabel, allergyRules, interactionRules }) => [
        name,
        classLabel,
        ...[...allergyRules, ...interactionRules].flatMap((rule) => [
          rule.message,
          ...rule.counterparts,
        ]),
      ]);
    expect(findEnglishWords([...new Set(texts)].join(" "))).toEqual([]);
  });
});

describe("a document's alerts", () => {
  test("can be reviewed in Portuguese and signed in English", async () => {
    const draft = await createDraft(account, patient.id, INTERACTING_BODY);
    const { fingerprint, alerts } = await getPreview(portugueseAccount, draft.id);
    const reviewedAlertIds = alerts.map(({ id }) => id);

    const response = await requestIssue(account, draft.id, { fingerprint, reviewedAlertIds });

    expect(response.status).toBe(200);
  });

  test("block issue in the reader's language", async () => {
    const draft = await createDraft(account, patient.id, INTERACTING_BODY);
    const { body } = await requestIssue(portugueseAccount, draft.id);
    expect(body.message).toBe(`Revise este alerta antes de emitir: ${PORTUGUESE_ALERT}`);
  });

  test.each([
    ["en", ENGLISH_ALERT],
    ["pt-BR", PORTUGUESE_ALERT],
  ])("read in %s once signed", async (language, message) => {
    const { id } = await issueDocument(portugueseAccount, patient.id, INTERACTING_BODY);
    const { alerts } = await getPreview(addAcceptLanguage(account, language), id);
    expect(alerts).toMatchObject([{ message }]);
  });
});
