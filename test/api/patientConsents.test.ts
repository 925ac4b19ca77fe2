import {
  buildDocumentPrintout,
  normalizeBody,
  type ClinicalDocument,
} from "@rubrica/clinical/documents";
import { hashSignedWording, hasPatientSignature } from "@rubrica/clinical/printouts";
import { beforeEach, describe, expect, test } from "vitest";
import { getPreview, requestIssue } from "../support/documentRequests";
import { createLetterContext } from "../support/generalDocuments";
import { createDraft, issueDraft } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account, { allergies: ["penicillin"] });

function patchDraft({ id, revision }: ClinicalDocument, changes: object) {
  return account.patch<ClinicalDocument>(`/documents/${id}`, { revision, ...changes });
}

describe("a signed consent", () => {
  const SIGNED_CONSENT = normalizeBody({
    type: "other",
    kind: "consent",
    fields: { procedure: "Extraction", risks: "Pain", signer: "patient" },
    bodyText: "Allergies: {{patient.allergies}}",
    patientSignature: "M1 1L20 20",
  });

  function addAllergy() {
    return account.patch(`/patients/${patient.id}`, {
      revision: 1,
      allergies: ["penicillin", "latex"],
    });
  }

  function changeLanguage() {
    return account.patch("/me", { documentLanguage: "pt-BR" });
  }

  test("is issued with its signature", async () => {
    const draft = await createDraft(account, patient.id, SIGNED_CONSENT);
    expect(hasPatientSignature((await issueDraft(account, draft.id)).printout!)).toBe(true);
  });

  describe.each([addAllergy, changeLanguage])("after $name", (changeWording) => {
    let draft: ClinicalDocument;

    beforeEach(async () => {
      draft = await createDraft(account, patient.id, SIGNED_CONSENT);
      await changeWording();
    });

    test("is previewed without its signature", async () => {
      expect(hasPatientSignature((await getPreview(account, draft.id)).printout)).toBe(false);
    });

    test("is refused at issue", async () => {
      expect(await requestIssue(account, draft.id)).toMatchObject({
        status: 422,
        body: { fields: { patientSignature: expect.stringContaining("must be signed again") } },
      });
    });

    test.each(["M2 2L30 30", null])(
      "is issued once its signature is %s",
      async (patientSignature) => {
        await patchDraft(draft, { patientSignature });
        const { printout } = await issueDraft(account, draft.id);
        expect(printout?.blocks.at(-1)).toMatchObject({ signers: [{ path: patientSignature }] });
      },
    );
  });

  test.each([
    [["penicillin"], 200],
    [["latex"], 422],
  ])("that a phone showed with the allergies %j gets a %i", async (allergies, expectedStatus) => {
    const printout = buildDocumentPrintout(
      SIGNED_CONSENT,
      createLetterContext({ patient: { allergies } }),
    );
    const draft = await createDraft(account, patient.id, {
      ...SIGNED_CONSENT,
      signedWordingHash: hashSignedWording(printout),
    });
    expect((await requestIssue(account, draft.id)).status).toBe(expectedStatus);
  });
});

test.each([
  [{ icdCode: "F32.1" }, false],
  [{ icdCode: "F32.1", diagnosisConsent: true }, true],
  [{ certificateDays: 5 }, true],
])("after the edit %j, diagnosisConsent is %s", async (changes, expected) => {
  const draft = await createDraft(account, patient.id, {
    type: "certificate",
    icdCode: "J11.1",
    diagnosisConsent: true,
  });
  expect((await patchDraft(draft, changes)).diagnosisConsent).toBe(expected);
});
