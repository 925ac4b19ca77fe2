import {
  buildGeneralDocument,
  createEmptyContent,
  type DocumentKind,
  type FieldValues,
  type GeneralContent,
} from "@rubrica/clinical/generalDocuments";
import type { PatientFields } from "@rubrica/clinical/patients";
import type { DocumentContext, Issuer, LetterMedicine } from "@rubrica/clinical/printouts";
import { buildPatientFields, buildProfessional } from "./people";

export const LOSARTAN_LINE = "Losartan 50 mg: 1 tablet once a day";
export const SERTRALINE_LINE = "Sertraline 50 mg: 1 tablet in the morning";

export function buildLetterMedicine(line: string): LetterMedicine {
  const [name = ""] = line.split(":");
  return {
    id: `${name}#1`,
    name,
    line,
    isDraft: false,
    unconfirmedCourseId: null,
    aliases: [line],
    firstReleaseLines: [],
  };
}

type ContextOverrides = Partial<Omit<DocumentContext, "patient" | "professional">> & {
  patient?: Partial<PatientFields>;
  professional?: Partial<Issuer>;
};

/** Ana Teste, on losartan and sertraline, seen by a doctor on 7 January 2027. */
export function createLetterContext({
  patient,
  professional,
  ...overrides
}: ContextOverrides = {}): DocumentContext {
  return {
    today: "2027-01-07",
    getCurrentDateTime: () => `${overrides.today ?? "2027-01-07"}T15:00`,
    medicines: [LOSARTAN_LINE, SERTRALINE_LINE].map(buildLetterMedicine),
    ...overrides,
    patient: buildPatientFields({
      taxId: "111.444.777-35",
      email: "ana@example.test",
      phone: "+5511987654321",
      allergies: ["penicillin"],
      ...patient,
    }),
    professional: buildProfessional(professional),
  };
}

/** Every typed field of each kind, filled so that it is valid on 7 January 2027. */
const COMPLETE_FIELDS: Record<DocumentKind, FieldValues> = {
  letter: {
    sections: [{ heading: "Bring", style: "bullets", text: "Test results\nMedicine boxes" }],
  },
  attendance: {
    date: "2027-01-07",
    arrival: "09:15",
    departure: "10:30",
    purpose: "Blood tests",
    diagnosis: "I10",
  },
  companion: {
    companion: "Rui Prado",
    relationship: "Spouse",
    date: "2027-01-06",
    partOfDay: "morning",
    diagnosis: "I10",
  },
  referral: {
    specialty: "Cardiology",
    recipient: "Dr Paulo Nunes",
    urgency: "soon",
    question: "Is a stress test indicated?",
    summary: "Chest tightness on exertion for six weeks.",
    treatments: "Amlodipine, stopped for ankle swelling",
    results: "ECG in sinus rhythm.",
  },
  "referral-reply": {
    recipient: "Dr Paulo Nunes",
    findings: "No sign of ischaemia.",
    treatmentGiven: "Stress test.",
    medicineChanges: "Atorvastatin started",
    plan: "Lipids in three months.",
    followUp: "referrer",
  },
  "consultation-request": {
    procedure: "Surgical extraction",
    plannedDate: "2027-01-20",
    recipient: "Dr Paulo Nunes",
    questions: ["anticoagulants"],
    otherQuestions: "What is the latest INR?",
    summary: "Mechanical valve since 2020.",
  },
  report: {
    requester: "Social security",
    history: "Low back pain since March.",
    findings: "Reduced lumbar flexion.",
    diagnosis: "M54.5",
    treatments: "Physiotherapy for twelve weeks",
    response: "Partial relief.",
    limitations: "Cannot lift over 10 kg.",
    prognosis: "Gradual recovery expected.",
  },
  "insurer-letter": {
    item: "Lumbar MRI",
    insurer: "Vida Plena",
    memberNumber: "0042-7781",
    diagnosis: "M54.5",
    justification: "New weakness of the left foot.",
    treatments: "Physiotherapy, without relief",
    risk: "Lasting nerve damage.",
  },
  fitness: {
    activity: "Swimming",
    date: "2027-01-07",
    outcome: "restricted",
    restrictions: "No diving.",
    validUntil: "2027-07-07",
    diagnosis: "H72",
  },
  consent: {
    procedure: "Skin biopsy",
    site: "Left forearm",
    aim: "To identify the lesion.",
    benefits: "A definite diagnosis",
    risks: "Bleeding\nScarring",
    alternatives: "Observation",
    noTreatment: "A cancer could be missed.",
    signer: "guardian",
    guardianName: "Rui Prado",
    guardianRelationship: "Father",
  },
  aftercare: {
    procedure: "Skin biopsy",
    site: "Left forearm",
    instructions: "Keep it dry",
    avoid: "Swimming",
    warningSigns: "Fever",
    phone: "(11) 3456-7890",
    reviewDate: "2027-01-14",
  },
  "dental-plan": {
    rows: [
      { teeth: "36", procedure: "Crown", fee: "1.234,50" },
      { teeth: "", procedure: "Scaling", fee: "R$ 200" },
    ],
    alternatives: "Extraction and an implant.",
    validUntil: "2027-02-07",
  },
  "travel-letter": {
    destination: "Portugal",
    departureDate: "2027-02-01",
    returnDate: "2027-02-20",
    devices: "CPAP machine",
    diagnosis: "G47.3",
  },
};

/** Valid content of `kind` with every field filled, and `fields` laid over it. */
export function createCompleteContent(
  kind: DocumentKind,
  fields: FieldValues = {},
): GeneralContent {
  return {
    ...createEmptyContent(kind),
    title: kind === "letter" ? "Follow-up letter" : "",
    bodyText: "Please call with any question.",
    fields: { ...COMPLETE_FIELDS[kind], ...fields },
    diagnosisConsent: true,
  };
}

function listStrings(value: unknown): string[] {
  if (typeof value === "string") return [value];
  return typeof value === "object" && value !== null
    ? Object.values(value).flatMap(listStrings)
    : [];
}

/** Every string of the printed title and blocks, one a line. */
export function printContent(content: GeneralContent, context = createLetterContext()): string {
  return listStrings(buildGeneralDocument(content, context)).join("\n");
}
