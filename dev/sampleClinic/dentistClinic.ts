import { createExamRequest, createOralItem, createPrescription, PARACETAMOL } from "./bodies";
import type { SampleAccount, SampleProfile } from "./sampleAccount";
import { addSamplePatient, type SampleBody } from "./samplePatient";

export const DENTIST_PROFILE: SampleProfile = {
  name: "Rafael Nogueira",
  councilNumber: "000456",
  councilState: "SP",
  specialty: "Oral surgery",
};

const EXTRACTION_ITEMS = [
  createOralItem({
    drugName: "Ibuprofen",
    strength: "400 mg",
    frequency: "Every 8 hours",
    durationDays: 3,
    quantity: "9 tablets",
    instructions: "Take with food.",
  }),
  PARACETAMOL,
];

const AFTERCARE: SampleBody = {
  type: "other",
  kind: "aftercare",
  fields: {
    procedure: "Tooth extraction",
    site: "Tooth [[Tooth]]",
    instructions:
      "Bite on the gauze for 30 minutes.\nUse a cold pack on the first day.\nEat soft, cool food, and chew on the other side.",
    avoid: "Rinsing or spitting for 24 hours\nSmoking and alcohol for 72 hours",
    warningSigns:
      "Bleeding that does not stop with pressure\nFever, or pain that worsens after the third day\nDifficulty breathing or swallowing",
    phone: "+55 11 5555 0120",
  },
};

const ATTENDANCE: SampleBody = {
  type: "other",
  kind: "attendance",
  fields: { purpose: "Dental treatment" },
};

async function createTemplate(
  account: SampleAccount,
  name: string,
  { type, ...body }: SampleBody,
): Promise<string> {
  const id = account.createId();
  await account.sendRequest("POST", "/templates", { id, name, type, body });
  return id;
}

async function seedPatientInTreatment(account: SampleAccount): Promise<void> {
  const firstVisitDate = account.setDay(36);
  const patient = await addSamplePatient(account, {
    name: "Beatriz Monteiro Lins",
    birthDate: "1994-11-27",
    sex: "female",
    email: "beatriz.lins@example.test",
    phone: "(11) 95555-0163",
    allergies: ["Latex"],
  });

  await patient.addNote({
    category: "visit",
    date: firstVisitDate,
    teeth: ["16", "36", "38"],
    text: "Lingering pain to cold in 36. Occlusal caries in 16. Tooth 38 partly erupted, with two earlier episodes of pericoronitis. Latex-free gloves and dam.",
  });
  await patient.issueDocument(
    createExamRequest("Assessment of tooth 38", "Panoramic radiograph"),
    "viewed",
  );
  await patient.issueDocument(
    {
      type: "other",
      kind: "dental-plan",
      fields: {
        rows: [
          { teeth: "", procedure: "Scaling and polishing", fee: "220" },
          { teeth: "36", procedure: "Root canal treatment", fee: "1150" },
          { teeth: "38", procedure: "Surgical extraction", fee: "650" },
          { teeth: "16", procedure: "Composite restoration", fee: "280" },
          { teeth: "36", procedure: "Ceramic crown", fee: "1900" },
        ],
        alternatives:
          "Extraction of tooth 36 and an implant, in place of the root canal and crown.",
        validUntil: account.getDate(-54),
      },
    },
    "viewed",
  );

  await patient.addNote({
    category: "procedure",
    date: account.setDay(22),
    teeth: ["36"],
    text: "Root canal treatment in one session: three canals, filled to length. Temporary restoration. Crown to follow.",
  });

  const date = account.setDay(1);
  await patient.addNote({
    category: "procedure",
    date,
    teeth: ["38"],
    text: "Surgical extraction under local anaesthetic, with no complications. Two sutures, to come out in a week.",
  });
  await patient.issueDocument(createPrescription(...EXTRACTION_ITEMS), "viewed");
  await patient.issueDocument({ ...AFTERCARE, blankValues: { Tooth: "38" } }, "viewed");
  await patient.issueDocument({
    ...ATTENDANCE,
    fields: { ...ATTENDANCE.fields, date, partOfDay: "morning" },
  });
}

export async function seedDentistClinic(account: SampleAccount): Promise<void> {
  await account.sendRequest("PATCH", "/me", {
    letterheadName: "Odontologia Vila Serena",
    letterheadLine: "Alameda dos Ipês, 88 · São Paulo, SP",
    phone: "(11) 5555-0120",
  });
  const templateIds = [
    await createTemplate(account, "After an extraction", AFTERCARE),
    await createTemplate(account, "Attendance for treatment", ATTENDANCE),
  ];
  await account.sendRequest("POST", "/protocols", {
    id: account.createId(),
    name: "Extraction",
    indication: "Simple or surgical extraction in an adult",
    prescriptionItems: EXTRACTION_ITEMS,
    templateIds,
  });
  await seedPatientInTreatment(account);
}
