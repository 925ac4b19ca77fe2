import { addCalendarDays } from "@rubrica/clinical/common";
import {
  createContinuousItem,
  createExamRequest,
  createOralItem,
  createPrescription,
  PARACETAMOL,
} from "../bodies";
import { drawEcgStrip } from "../pictures/ecgStrip";
import type { SampleAccount } from "../sampleAccount";
import { addSamplePatient } from "../samplePatient";

const GROWTH_CHECKS = [
  { daysAgo: 500, values: { weight: "5.6", height: "58" } },
  { daysAgo: 378, values: { weight: "7.9", height: "67.5" } },
  { daysAgo: 286, values: { weight: "8.9", height: "72" } },
  { daysAgo: 195, values: { weight: "9.7", height: "76" } },
  { daysAgo: 104, values: { weight: "10.3", height: "79" } },
];

export async function seedChildPatient(account: SampleAccount): Promise<void> {
  account.setDay(500);
  const patient = await addSamplePatient(account, {
    name: "Theo Barros Amaral",
    birthDate: account.getDate(560),
    sex: "male",
    email: "camila.barros@example.test",
    guardianName: "Camila Barros",
    guardianRelationship: "Mother",
    notes: "The e-mail address is his mother's.",
  });

  for (const visit of GROWTH_CHECKS) await patient.addVisit(visit);

  await patient.addVisit({
    daysAgo: 2,
    text: "Two days of fever, pulling at the right ear. Right drum red and bulging.",
    conditions: [{ name: "Acute otitis media", icdCode: "H66.9", since: account.getDate(4) }],
    values: { weight: "11", temperature: "38.7" },
  });
  const date = account.getToday();
  const amoxicillin = createOralItem({
    drugName: "Amoxicillin",
    strength: "400 mg/5 mL",
    form: "Suspension",
    dose: "6 mL",
    frequency: "Every 12 hours",
    durationDays: 10,
    quantity: "2 bottles",
    instructions: "Shake well. Give every dose, even when he is better.",
  });
  const prescription = await patient.issueDocument(createPrescription(amoxicillin));
  const declaration = await patient.issueDocument({
    type: "other",
    kind: "companion",
    fields: { companion: "Camila Barros", relationship: "Mother", date, partOfDay: "morning" },
  });
  await patient.sendTogether([prescription, declaration]);
}

/** Prescribing an anti-inflammatory for him raises an alert from the history. */
export async function seedWarfarinPatient(account: SampleAccount): Promise<void> {
  account.setDay(96);
  const patient = await addSamplePatient(account, {
    name: "Álvaro Siqueira Reis",
    birthDate: "1958-09-02",
    sex: "male",
    phone: "(11) 95555-0177",
    allergies: ["Dipyrone"],
    notes: "Target INR 2 to 3.",
  });
  const warfarin = createPrescription({
    ...createContinuousItem("Warfarin", "5 mg"),
    durationDays: 90,
    quantity: "90 tablets",
    instructions: "Take at the same time each evening. Target INR 2 to 3.",
  });
  const inrRequest = createExamRequest("Warfarin monitoring", "Prothrombin time and INR");

  await patient.addVisit({
    daysAgo: 96,
    text: "Taking over his anticoagulation from the hospital clinic. No bleeding.",
    conditions: [{ name: "Atrial fibrillation", icdCode: "I48", since: "2020-11" }],
    values: { "blood-pressure": "126/78", pulse: "80", inr: "2.4" },
  });
  await patient.addFile("ECG rhythm strip", await drawEcgStrip("fibrillation"));
  await patient.addOutsideMedicine({
    ...createOralItem({
      drugName: "Bisoprolol",
      strength: "5 mg",
      frequency: "Once a day",
      continuousUse: true,
    }),
    startDate: account.getDate(400),
    prescriber: "Hospital cardiology clinic",
  });
  await patient.addPastMedicine({
    drugName: "Digoxin",
    start: "2020-11",
    end: "2022",
    reason: "ineffective",
  });
  await patient.issueDocument(warfarin, "viewed");
  const { id: answersId } = await patient.issueDocument(inrRequest, "viewed");

  await patient.addVisit({ daysAgo: 67, values: { inr: "2.1" }, answersId });
  await patient.addVisit({ daysAgo: 38, values: { inr: "2.8" } });

  await patient.addVisit({
    daysAgo: 8,
    text: "Low back strain after lifting at work, with no red flags. Reminded to avoid anti-inflammatories.",
    values: { inr: "2.6", pain: "5" },
  });
  await patient.issueDocument(warfarin, "viewed");
  await patient.issueDocument(createPrescription(PARACETAMOL), "sent");
  const certificate = await patient.issueDocument({
    type: "certificate",
    certificateDays: 3,
    certificateStart: account.getToday(),
  });
  await patient.shareLink(certificate);

  account.setDay(1);
  await patient.saveDraft(inrRequest);
}

/** She is on the second step of a taper, with a cream that starts when it ends. */
export async function seedTaperPatient(account: SampleAccount): Promise<void> {
  const date = account.setDay(6);
  const patient = await addSamplePatient(account, {
    name: "Renato Quintela Lobo",
    socialName: "Renata Quintela Lobo",
    birthDate: "1981-11-23",
    sex: "female",
    email: "renata.lobo@example.invalid",
  });

  await patient.addVisit({
    daysAgo: 6,
    text: "Widespread itchy, blistering rash on both arms and the neck after gardening.",
    conditions: [{ name: "Allergic contact dermatitis", icdCode: "L23.7" }],
  });
  const steps = ["2 tablets", "1 tablet", "½ tablet"].map((dose, index) =>
    createOralItem({
      drugName: "Prednisone",
      strength: "20 mg",
      dose,
      frequency: "Once a day",
      durationDays: 5,
      quantity: index === 0 ? "18 tablets" : "",
      instructions: "Take with breakfast.",
      followsPrevious: index > 0,
    }),
  );
  const loratadine = createOralItem({
    drugName: "Loratadine",
    strength: "10 mg",
    frequency: "Once a day",
    asNeeded: true,
    durationDays: 15,
    quantity: "15 tablets",
    instructions: "For itching.",
  });
  const cream = createOralItem({
    drugName: "Urea",
    strength: "10%",
    form: "Cream",
    dose: "A thin layer",
    route: "Topical",
    frequency: "At bedtime",
    durationDays: 30,
    quantity: "1 tube",
    startDate: addCalendarDays(date, 15),
  });
  const prescription = await patient.issueDocument(createPrescription(...steps, loratadine, cream));
  // Her address is refused, so this is Home's failed send.
  await patient.sendTogether([prescription]);
}
