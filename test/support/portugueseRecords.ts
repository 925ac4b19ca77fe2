// Every typed text here is Portuguese, so any English that a scan finds is the product's own.
import { randomUUID } from "node:crypto";
import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { MedicineList } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { TestAccount } from "./apiClient";
import { createNote } from "./historyRecords";
import { recordValues, strikeValue } from "./measurementRecords";
import { buildPrescriptionBody, createPatient, issueDocument } from "./records";

const REGIMEN = { dose: "1 comprimido", frequency: "Uma vez ao dia" };

export const PORTUGUESE_LETTER = {
  type: "other",
  title: "Carta de retorno",
  bodyText: "Retorne em duas semanas.",
};

export const PORTUGUESE_EXAM_REQUEST = {
  type: "exam",
  examItems: [{ examName: "Hemograma completo", indication: "Febre a esclarecer" }],
};

export function buildPortuguesePrescription(...items: object[]): object {
  return buildPrescriptionBody(...items.map((item) => ({ ...REGIMEN, ...item })));
}

/** A continuous medicine, a taper, one taken as needed, and one that starts later. */
export function buildFullPrescription(today: CalendarDate): object {
  return buildPortuguesePrescription(
    {
      drugName: "Valsartana + hidroclorotiazida + anlodipino",
      strength: "160 mg + 12,5 mg + 5 mg",
      form: "Comprimido",
      durationDays: 90,
      quantity: "90 comprimidos",
      instructions: "Tomar pela manhã.",
      continuousUse: true,
    },
    { drugName: "Prednisona", strength: "40 mg", durationDays: 5 },
    { drugName: "Prednisona", strength: "20 mg", durationDays: 1, followsPrevious: true },
    { drugName: "Ibuprofeno", strength: "400 mg", durationDays: 3, asNeeded: true },
    { drugName: "Omeprazol", strength: "20 mg", startDate: addCalendarDays(today, 7) },
  );
}

export function buildFullCertificate(today: CalendarDate): object {
  return {
    type: "certificate",
    certificateDays: 3,
    certificateStart: today,
    bodyText: "Necessita de repouso.",
    icdCode: "J11.1",
    diagnosisConsent: true,
  };
}

const OUTSIDE_MEDICINES = [
  { drugName: "Varfarina" },
  { drugName: "Azitromicina", durationDays: 5 },
  {
    drugName: "Enalapril",
    action: { type: "stop", reason: "adverse-reaction", reactionGrade: "serious", note: "tosse" },
  },
  { drugName: "Sinvastatina", action: { type: "stop", reason: "ineffective" } },
  { drugName: "Loratadina", action: { type: "finish" } },
  { drugName: "Metformina", action: { type: "continue" } },
  { drugName: "Levotiroxina", action: { type: "confirm" } },
];

async function recordOutsideMedicines(account: TestAccount, patientId: string): Promise<void> {
  const url = `/patients/${patientId}/medications`;
  async function postRecord(path: string, fields: object): Promise<string> {
    const id = randomUUID();
    await account.post(`${url}/${path}`, { id, ...fields });
    return id;
  }

  const details = { ...REGIMEN, startDate: "2026-02-05", prescriber: "Santa Casa" };
  for (const { action, ...medicine } of OUTSIDE_MEDICINES) {
    const courseId = await postRecord("outside", { ...details, ...medicine });
    if (action) await postRecord("actions", { courseId, ...action });
  }

  const courseId = await postRecord("outside", { ...details, drugName: "Atenolol" });
  const stopId = await postRecord("actions", { courseId, type: "stop", reason: "switched" });
  await account.delete(`${url}/actions/${stopId}`);
  await account.delete(`${url}/outside/${courseId}`);
}

const NOTES = [
  {
    category: "visit",
    text: "Pressão na meta.",
    amendment: { kind: "addendum", text: "Sem dor." },
  },
  { category: "call", text: "Pediu receita.", amendment: { kind: "error", text: "Outra pessoa." } },
  { category: "procedure", text: "Restauração em resina.", teeth: ["36", "37"] },
];

const VALUES = {
  pulse: "27",
  "blood-pressure": "13x8",
  weight: "72,5",
  height: "1,62",
  creatinine: "1,1",
  "albumin-creatinine-ratio": "<5",
};

async function writeNotes(account: TestAccount, patientId: string): Promise<void> {
  for (const { amendment, ...fields } of NOTES) {
    const note = await createNote(account, patientId, fields);
    const url = `/patients/${patientId}/notes/${note.id}/amendments`;
    if (amendment) await account.post(url, { id: randomUUID(), ...amendment });
  }
}

/** A patient with a long name, whose history has every type of entry. */
export async function createPortuguesePatient(account: TestAccount): Promise<Patient> {
  const { id, revision } = await createPatient(account, {
    name: "Maria Auxiliadora da Conceição Albuquerque Wojciechowski-Vasconcellos",
    taxId: "111.444.777-35",
    phone: "(11) 98765-4321",
    notes: "Hipertensão arterial.",
    guardianName: "Rita Albuquerque",
    guardianRelationship: "Filha",
    allergies: ["látex"],
  });
  const patient = await account.patch<Patient>(`/patients/${id}`, {
    revision,
    allergies: ["Sulfametoxazol e trimetoprima", "penicilina"],
  });
  await recordOutsideMedicines(account, id);
  await writeNotes(account, id);
  await strikeValue(account, id, (await recordValues(account, id, VALUES)).id, 0);

  const { today } = await account.get<MedicineList>(`/patients/${id}/medications`);
  const letter = await issueDocument(account, id, PORTUGUESE_LETTER);
  await issueDocument(account, id, { ...PORTUGUESE_LETTER, replacesId: letter.id });
  const { id: answersId } = await issueDocument(account, id, PORTUGUESE_EXAM_REQUEST);
  await createNote(account, id, { category: "answer", text: "Exames normais.", answersId });
  await issueDocument(account, id, buildFullCertificate(today));
  await issueDocument(account, id, buildFullPrescription(today));
  return patient;
}
