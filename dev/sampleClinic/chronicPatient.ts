import {
  AMOXICILLIN,
  createContinuousItem,
  createExamRequest,
  createOralItem,
  createPrescription,
  PARACETAMOL,
} from "./bodies";
import type { SampleAccount } from "./sampleAccount";
import { addSamplePatient } from "./samplePatient";

const ENALAPRIL = createContinuousItem("Enalapril", "10 mg");
const LOSARTAN_50 = createContinuousItem("Losartan", "50 mg");
const LOSARTAN_100 = createContinuousItem("Losartan", "100 mg");
const METFORMIN_500 = createContinuousItem("Metformin", "500 mg", 2);
const METFORMIN_850 = {
  ...createContinuousItem("Metformin", "850 mg", 2),
  instructions: "Take with breakfast and dinner.",
};
const SIMVASTATIN = createContinuousItem("Simvastatin", "20 mg");
const ATORVASTATIN = createContinuousItem("Atorvastatin", "40 mg");
const DOXYCYCLINE = createOralItem({
  drugName: "Doxycycline",
  strength: "100 mg",
  frequency: "Every 12 hours",
  durationDays: 7,
  quantity: "14 tablets",
});
const OMEPRAZOLE = createOralItem({
  drugName: "Omeprazole",
  strength: "20 mg",
  form: "Capsule",
  dose: "1 capsule",
  frequency: "Once a day",
  quantity: "28 capsules",
});

export const DIABETES_EXAMS = createExamRequest(
  "Diabetes follow-up",
  "HbA1c",
  "Creatinine",
  "Potassium",
  "Lipid profile",
  "Urine albumin-creatinine ratio",
);

/** Three years of hypertension and type 2 diabetes, with dose changes, stops and a new allergy. */
export async function seedChronicPatient(account: SampleAccount): Promise<void> {
  const { setDay } = account;
  const firstVisitDate = setDay(1095);
  const patient = await addSamplePatient(account, {
    name: "Maria Conceição Duarte",
    birthDate: "1961-04-18",
    sex: "female",
    email: "maria.duarte@example.test",
    phone: "(11) 95555-0142",
    noKnownAllergies: true,
    notes: "Hypertension and type 2 diabetes.",
  });

  await patient.addNote({
    category: "visit",
    date: firstVisitDate,
    text: "First visit. BP 158/96 on two readings, BMI 31. Brings HbA1c 7.6% and a normal creatinine.\nHypertension and type 2 diabetes. Starting treatment; talked about diet and walking.",
  });
  await patient.issueDocument(createPrescription(ENALAPRIL, METFORMIN_500), "viewed");

  await patient.addNote({
    category: "visit",
    date: setDay(1040),
    text: "Dry cough for a month, worse at night. Chest clear. BP 138/86. Changing enalapril to losartan.",
  });
  await patient.stopMedicine("Enalapril", "adverse-reaction", "persistent dry cough");
  await patient.issueDocument(createPrescription(LOSARTAN_50, METFORMIN_500), "viewed");
  await patient.issueDocument(DIABETES_EXAMS, "viewed");

  await patient.addNote({
    category: "visit",
    date: setDay(868),
    text: "The cough has gone. BP 134/84. HbA1c 7.0%, LDL 148 mg/dL. Adding a statin.",
  });
  await patient.issueDocument(createPrescription(LOSARTAN_50, METFORMIN_500, SIMVASTATIN), "sent");

  await patient.addNote({
    category: "visit",
    date: setDay(694),
    text: "BP 136/84. HbA1c up to 7.8%; walking less since her knee began to hurt. Raising metformin.",
  });
  await patient.issueDocument(
    createPrescription(LOSARTAN_50, METFORMIN_850, SIMVASTATIN, PARACETAMOL),
    "viewed",
  );
  await patient.issueDocument(DIABETES_EXAMS, "viewed");

  await patient.addNote({
    category: "visit",
    date: setDay(520),
    text: "BP 132/82. HbA1c 6.9%. LDL still 126 mg/dL with good adherence. Changing the statin.",
  });
  await patient.stopMedicine("Simvastatin", "ineffective", "LDL stayed above target");
  await patient.issueDocument(
    createPrescription(LOSARTAN_50, METFORMIN_850, ATORVASTATIN),
    "viewed",
  );

  await patient.addNote({
    category: "visit",
    date: setDay(430),
    text: "Twelve days of facial pain and purulent discharge, now with fever. Acute bacterial sinusitis.",
  });
  await patient.issueDocument(createPrescription(AMOXICILLIN, PARACETAMOL), "viewed");

  await patient.addNote({
    category: "call",
    date: setDay(428),
    text: "Her daughter rang: itchy weals on the trunk since last night. No swelling or breathlessness. Told to stop amoxicillin, and when to go to an emergency department.",
  });
  await patient.stopMedicine("Amoxicillin", "adverse-reaction", "urticaria on day 2");
  await patient.setAllergies(["Penicillin"]);
  await patient.issueDocument(createPrescription(DOXYCYCLINE), "viewed");

  await patient.addNote({
    category: "visit",
    date: setDay(345),
    text: "Home readings average 148/92. LDL 78 mg/dL. Doubling losartan; potassium and creatinine in two weeks.",
  });
  const mistakenPrescription = await patient.issueDocument(
    createPrescription(LOSARTAN_50, METFORMIN_850, ATORVASTATIN),
  );
  await patient.cancelDocument(mistakenPrescription, "Issued with the old dose of losartan");
  await patient.issueDocument(
    createPrescription(
      { ...LOSARTAN_100, relationToCurrent: "replaces" },
      METFORMIN_850,
      ATORVASTATIN,
    ),
    "viewed",
  );
  await patient.issueDocument(DIABETES_EXAMS, "sent");

  await patient.addNote({
    category: "visit",
    date: setDay(171),
    text: "Well. BP 128/80. HbA1c 6.8%, potassium 4.4. Feet examined: normal. No changes.",
  });
  await patient.issueDocument(
    createPrescription(LOSARTAN_100, METFORMIN_850, ATORVASTATIN),
    "viewed",
  );

  await patient.addNote({
    category: "call",
    date: setDay(62),
    text: "Heartburn after late meals for three weeks. No weight loss or trouble swallowing.",
  });
  await patient.issueDocument(createPrescription(OMEPRAZOLE), "viewed");

  await patient.addNote({
    category: "visit",
    date: setDay(3),
    text: "Breathless on two flights of stairs for a month. No chest pain or oedema. BP 130/82. New systolic murmur at the right upper sternal edge.",
  });
  await patient.issueDocument(
    createExamRequest("New systolic murmur", "Electrocardiogram", "Transthoracic echocardiogram"),
    "viewed",
  );
  await patient.issueDocument(
    {
      type: "other",
      kind: "referral",
      fields: {
        specialty: "Cardiology",
        question: "Please assess a new systolic murmur with breathlessness on exertion.",
        summary:
          "Hypertension and type 2 diabetes for three years, both controlled. Breathless on two flights of stairs for a month, with no chest pain or syncope.",
        results: "HbA1c 6.8%, LDL 78 mg/dL. ECG and echocardiogram requested.",
      },
    },
    "sent",
  );
}
