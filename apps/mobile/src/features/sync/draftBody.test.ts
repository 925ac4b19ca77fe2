import { createEmptyBody, prescriptionItemSchema } from "@rubrica/clinical/documents";
import { draftBodySchema, formatDraftText } from "./draftBody";

test("a stored body keeps text that the API would trim or refuse", () => {
  const body = {
    ...createEmptyBody("certificate"),
    icdCode: "j0 ",
    certificateStart: "20271-01-01",
  };

  expect(draftBodySchema.parse(body)).toEqual(body);
});

test.each([
  {
    type: "prescription",
    values: {
      prescriptionItems: [
        prescriptionItemSchema.parse({
          drugName: "Amoxicillin",
          strength: "500 mg",
          dose: "1 capsule",
          durationDays: 7,
          quantity: "21 capsules",
          instructions: "With food",
        }),
      ],
    },
    expectedTexts: ["Amoxicillin 500 mg", "1 capsule", "7", "21 capsules", "With food"],
  },
  {
    type: "prescription",
    values: { prescriptionItems: [prescriptionItemSchema.parse({ rejectedDaysText: "7-10" })] },
    expectedTexts: ["Days: 7-10"],
  },
  {
    type: "certificate",
    values: { rejectedDaysText: "2 or 3", blankValues: { reason: "surgery" } },
    expectedTexts: ["Days: 2 or 3", "reason: surgery"],
  },
  {
    type: "exam",
    values: { examItems: [{ examName: "INR", indication: "On warfarin" }] },
    expectedTexts: ["INR · On warfarin"],
  },
  {
    type: "certificate",
    values: { certificateDays: 3, icdCode: "J06", bodyText: "Needs rest" },
    expectedTexts: ["3 days of leave", "J06", "Needs rest"],
  },
  {
    type: "other",
    values: {
      kind: "referral",
      fields: { specialty: "Cardiology", question: "Chest pain\non effort" },
    },
    expectedTexts: ["Cardiology", "Chest pain\non effort"],
  },
  {
    type: "other",
    values: {
      kind: "dental-plan",
      fields: { rows: [{ teeth: "36", procedure: "Crown", fee: "1200" }] },
    },
    expectedTexts: ["36 · Crown · 1200"],
  },
  {
    type: "other",
    values: {
      kind: "travel-letter",
      fields: { medicineAmounts: [{ medicine: "losartan#1204552", amount: "2 boxes" }] },
    },
    expectedTexts: ["losartan · 2 boxes"],
  },
])("the text of a draft of type $type holds what was typed", ({ type, values, expectedTexts }) => {
  const text = formatDraftText({ ...createEmptyBody(type), ...values }, "en");

  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
});

test.each([
  ["2027-01-31", "A partir de 31/01/2027"],
  ["20271-01-31", "A partir de 20271-01-31"],
])("the start date %s reads as %j in Portuguese", (startDate, expectedText) => {
  const prescriptionItems = [{ ...prescriptionItemSchema.parse({}), startDate }];

  const text = formatDraftText({ ...createEmptyBody("prescription"), prescriptionItems }, "pt-BR");

  expect(text).toBe(expectedText);
});
