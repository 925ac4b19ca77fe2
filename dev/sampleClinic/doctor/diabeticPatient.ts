import {
  AMOXICILLIN,
  createContinuousItem,
  createExamRequest,
  createOralItem,
  createPrescription,
  PARACETAMOL,
} from "../bodies";
import { drawEcgStrip } from "../pictures/ecgStrip";
import { drawReportPdf, drawReportPhoto } from "../pictures/laboratoryReport";
import type { SampleAccount } from "../sampleAccount";
import { addSamplePatient, type SampleValues } from "../samplePatient";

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

const CURRENT_PRESCRIPTION = createPrescription(LOSARTAN_100, METFORMIN_850, ATORVASTATIN);

export const DIABETES_EXAMS = createExamRequest(
  "Diabetes follow-up",
  "HbA1c",
  "Fasting glucose",
  "Full blood count",
  "Creatinine",
  "Potassium",
  "Lipid profile",
  "Urine albumin-creatinine ratio",
  "Vitamin B12",
);

const EARLIER_RESULTS: SampleValues = { hba1c: "6.8", creatinine: "0.9", potassium: "4.4" };

const LATEST_RESULTS: SampleValues = {
  hba1c: "6.7",
  "fasting-glucose": "118",
  creatinine: "0.92",
  "albumin-creatinine-ratio": "14",
  "total-cholesterol": "152",
  ldl: "74",
  hdl: "51",
  triglycerides: "135",
  potassium: "4.5",
};

/** Three years of hypertension and type 2 diabetes, with dose changes, stops and a new allergy. */
export async function seedDiabeticPatient(account: SampleAccount): Promise<void> {
  const name = "Maria Conceição Duarte";
  const firstVisitDate = account.setDay(1095);
  const patient = await addSamplePatient(account, {
    name,
    birthDate: "1961-04-18",
    sex: "female",
    phone: "(11) 95555-0142",
  });

  await patient.addVisit({
    daysAgo: 1095,
    text: "First visit. Has known of high blood pressure for years, untreated. Brings two raised glucose results.\nStarting treatment; talked about diet and walking.",
    conditions: [
      { name: "Hypertension", icdCode: "I10", since: "2012" },
      { name: "Type 2 diabetes", icdCode: "E11.9", since: firstVisitDate.slice(0, 7) },
      { name: "Cholecystectomy", kind: "procedure", since: "2003", status: "resolved" },
    ],
    values: { "blood-pressure": "158/96", weight: "81", height: "161", hba1c: "7.9" },
  });
  await patient.issueDocument(createPrescription(ENALAPRIL, METFORMIN_500), "viewed");

  await patient.addVisit({
    daysAgo: 1040,
    text: "Dry cough for a month, worse at night. Chest clear. Changing enalapril to losartan.",
    values: { "blood-pressure": "138/86" },
  });
  await patient.stopMedicine("Enalapril", "adverse-reaction", "persistent dry cough");
  await patient.issueDocument(createPrescription(LOSARTAN_50, METFORMIN_500), "viewed");
  const firstExams = await patient.issueDocument(DIABETES_EXAMS, "viewed");

  await patient.addVisit({
    daysAgo: 868,
    text: "The cough has gone. Adding a statin.",
    conditions: [{ name: "Dyslipidaemia", icdCode: "E78.5" }],
    values: { "blood-pressure": "134/84", weight: "80", hba1c: "7.4", ldl: "148" },
    answersId: firstExams.id,
  });
  await patient.issueDocument(createPrescription(LOSARTAN_50, METFORMIN_500, SIMVASTATIN), "sent");

  await patient.addVisit({
    daysAgo: 694,
    text: "HbA1c is up; walking less since her knee began to hurt. Raising metformin.",
    values: { "blood-pressure": "136/84", weight: "82.5", hba1c: "8.6", creatinine: "0.85" },
  });
  await patient.issueDocument(
    createPrescription(LOSARTAN_50, METFORMIN_850, SIMVASTATIN, PARACETAMOL),
    "viewed",
  );
  const secondExams = await patient.issueDocument(DIABETES_EXAMS, "viewed");

  await patient.addVisit({ daysAgo: 604, values: { hba1c: "7.6" }, answersId: secondExams.id });

  await patient.addVisit({
    daysAgo: 520,
    text: "LDL is still above target with good adherence. Changing the statin.",
    values: { "blood-pressure": "132/82", weight: "79", hba1c: "7.0", ldl: "126" },
  });
  await patient.stopMedicine("Simvastatin", "ineffective", "LDL stayed above target");
  await patient.issueDocument(
    createPrescription(LOSARTAN_50, METFORMIN_850, ATORVASTATIN),
    "viewed",
  );

  await patient.addVisit({
    daysAgo: 430,
    text: "Twelve days of facial pain and purulent discharge, now with fever. Acute bacterial sinusitis.",
    values: { temperature: "38.4" },
  });
  const sinusitis = await patient.addCondition({ name: "Acute sinusitis", icdCode: "J01.9" });
  await patient.issueDocument(createPrescription(AMOXICILLIN, PARACETAMOL), "viewed");

  await patient.addVisit({
    daysAgo: 428,
    category: "call",
    text: "Her daughter rang: itchy weals on the trunk since last night. No swelling or breathlessness. Told to stop amoxicillin, and when to go to an emergency department.",
  });
  await patient.stopMedicine("Amoxicillin", "adverse-reaction", "urticaria on day 2");
  await patient.setAllergies(["Penicillin"]);
  await patient.issueDocument(createPrescription(DOXYCYCLINE), "viewed");

  await patient.addVisit({
    daysAgo: 345,
    text: "Home readings average 148/92. Doubling losartan; potassium and creatinine in two weeks.",
    values: { "blood-pressure": "150/92", hba1c: "6.9", ldl: "78" },
  });
  await patient.resolveCondition(sinusitis);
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
  const thirdExams = await patient.issueDocument(DIABETES_EXAMS, "sent");

  await patient.addVisit({
    daysAgo: 171,
    text: "Well. Feet examined: normal. No changes.",
    values: { "blood-pressure": "128/80", weight: "77.5", ...EARLIER_RESULTS },
  });
  await patient.addAnswerFile(
    "Laboratory report",
    await drawReportPdf({ patientName: name, date: account.getToday(), values: EARLIER_RESULTS }),
    thirdExams,
  );
  await patient.issueDocument(CURRENT_PRESCRIPTION, "viewed");

  await patient.addVisit({
    daysAgo: 62,
    category: "call",
    text: "Heartburn after late meals for three weeks. No weight loss or trouble swallowing.",
  });
  await patient.issueDocument(createPrescription(OMEPRAZOLE), "viewed");

  await patient.addVisit({ daysAgo: 10, values: LATEST_RESULTS });
  await patient.addFile(
    "Blood and urine tests",
    await drawReportPhoto({ patientName: name, date: account.getToday(), values: LATEST_RESULTS }),
  );
  await patient.issueDocument(CURRENT_PRESCRIPTION, "viewed");

  await patient.addVisit({
    daysAgo: 3,
    text: "Breathless on two flights of stairs for a month. No chest pain or oedema. New systolic murmur at the right upper sternal edge.",
    values: { "blood-pressure": "130/82", weight: "77", pulse: "72" },
  });
  await patient.addFile("ECG rhythm strip", await drawEcgStrip("sinus"));
  await patient.issueDocument(
    createExamRequest("New systolic murmur", "Electrocardiogram", "Transthoracic echocardiogram"),
    "viewed",
  );
  const referral = await patient.issueDocument(
    {
      type: "other",
      kind: "referral",
      fields: {
        specialty: "Cardiology",
        question: "Please assess a new systolic murmur with breathlessness on exertion.",
        summary: "Breathless on two flights of stairs for a month, with no chest pain or syncope.",
        latestValues: ["blood-pressure", "hba1c", "ldl"],
        results: "Sinus rhythm on a strip. Full ECG and echocardiogram requested.",
      },
    },
    "sent",
  );

  account.setDay(1);
  await patient.receiveReply(referral, {
    name: "Dr Henrique Sales",
    registration: "CRM 98765/SP",
    text: "The echocardiogram shows mild aortic stenosis, with a preserved ejection fraction. It does not explain her breathlessness, so I have booked a stress test.\n\nI started aspirin 100 mg once a day until then.",
  });
}
