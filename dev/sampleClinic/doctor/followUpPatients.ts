import {
  createContinuousItem,
  createExamRequest,
  createOralItem,
  createPrescription,
} from "../bodies";
import type { SampleBody, SampleRecord } from "../samplePatient";

function createDailyPrescription(drugName: string, strength: string): SampleBody {
  return createPrescription(createContinuousItem(drugName, strength));
}

const DEPRESSION: SampleRecord = {
  patient: { name: "Juliana Teles Faria", birthDate: "1988-06-14", sex: "female" },
  visits: [
    {
      daysAgo: 130,
      text: "Low mood, early waking and loss of interest for three months. No thoughts of self-harm. She asks that this stays out of letters.",
      conditions: [
        { name: "Depression", icdCode: "F32.1", isPrivate: true },
        { name: "Migraine without aura", icdCode: "G43.0", since: "2006" },
      ],
      values: { "phq-9": "17", "gad-7": "11" },
      documents: [createDailyPrescription("Sertraline", "50 mg")],
    },
    {
      daysAgo: 88,
      text: "Sleeping a little better, still tearful. Has started psychotherapy. Raising sertraline.",
      values: { "phq-9": "14", "gad-7": "9" },
      documents: [createDailyPrescription("Sertraline", "100 mg")],
    },
    { daysAgo: 52, values: { "phq-9": "8" } },
    {
      daysAgo: 12,
      text: "Back at work and seeing friends. Continue for at least six months.",
      values: { "phq-9": "4", "gad-7": "3" },
    },
  ],
};

const KIDNEY_DISEASE: SampleRecord = {
  patient: { name: "Sebastião Moura Neto", birthDate: "1949-02-07", sex: "male" },
  visits: [
    {
      daysAgo: 330,
      text: "Creatinine raised on two samples, four months apart. Was taking diclofenac for his hip most days; told to stop.",
      conditions: [
        { name: "Hypertension", icdCode: "I10", since: "1998" },
        { name: "Chronic kidney disease", icdCode: "N18.9" },
        { name: "Right hip replacement", kind: "procedure", icdCode: "Z96.6", since: "2019-08" },
      ],
      values: { "blood-pressure": "152/88", weight: "78", creatinine: "1.6", potassium: "4.5" },
      documents: [createDailyPrescription("Losartan", "50 mg")],
    },
    { daysAgo: 314, values: { creatinine: "1.7", potassium: "4.9" } },
    {
      daysAgo: 171,
      text: "No oedema. Kidney function is stable.",
      values: { "blood-pressure": "134/78", creatinine: "1.5", "albumin-creatinine-ratio": "64" },
      documents: [createDailyPrescription("Losartan", "50 mg")],
    },
    {
      daysAgo: 16,
      text: "Well, and walking daily. Repeat the tests in six months.",
      values: { "blood-pressure": "130/76", weight: "77", creatinine: "1.5", potassium: "4.7" },
      documents: [createExamRequest("Chronic kidney disease", "Creatinine", "Urea", "Potassium")],
    },
  ],
};

const HYPOTHYROIDISM: SampleRecord = {
  patient: {
    name: "Lúcia Amorim Tavares",
    birthDate: "1972-10-30",
    sex: "female",
    allergies: ["Sulfonamides"],
  },
  visits: [
    {
      daysAgo: 200,
      text: "Tired, cold and constipated, with 4 kg gained in a year. Small, firm goitre.",
      conditions: [{ name: "Hypothyroidism", icdCode: "E03.9" }],
      values: { weight: "71", tsh: "14.2", "free-t4": "0.6" },
      documents: [createDailyPrescription("Levothyroxine", "50 mcg")],
    },
    {
      daysAgo: 140,
      text: "Less tired. Takes it fasting. Raising the dose.",
      values: { tsh: "7.1" },
      documents: [createDailyPrescription("Levothyroxine", "75 mcg")],
    },
    { daysAgo: 80, values: { tsh: "2.9" } },
    { daysAgo: 20, text: "Feels herself again.", values: { weight: "68.5", tsh: "2.1" } },
  ],
};

const CHILDHOOD_ASTHMA: SampleRecord = {
  patient: { name: "Pedro Valadão Cruz", birthDate: "2018-05-21", sex: "male" },
  visits: [
    {
      daysAgo: 110,
      text: "Wheezes at football and coughs two nights a week. Showed him and his father how to use a spacer.",
      conditions: [{ name: "Asthma", icdCode: "J45.9", since: "2023" }],
      values: { weight: "26.4", height: "129", "oxygen-saturation": "97" },
      customValues: [{ code: "Peak flow", value: "190", unit: "L/min" }],
      documents: [
        createPrescription({
          ...createContinuousItem("Budesonide", "200 mcg", 2),
          form: "Inhaler",
          dose: "1 puff",
          route: "Inhaled",
          quantity: "2 inhalers",
        }),
      ],
    },
    {
      daysAgo: 24,
      text: "No night cough, and plays a whole match.",
      values: { weight: "27.3", height: "130.5" },
      customValues: [{ code: "Peak flow", value: "245", unit: "L/min" }],
    },
  ],
};

const ANAEMIA: SampleRecord = {
  patient: { name: "Carolina Bastos Freire", birthDate: "1997-03-09", sex: "female" },
  visits: [
    {
      daysAgo: 75,
      text: "Tired on stairs, with heavy periods. Pale conjunctivae.",
      conditions: [{ name: "Iron-deficiency anaemia", icdCode: "D50.9" }],
      values: { pulse: "92", hemoglobin: "9.8", ferritin: "6" },
      documents: [
        createPrescription(
          createOralItem({
            drugName: "Ferrous sulfate",
            strength: "200 mg",
            frequency: "Once a day",
            durationDays: 120,
            quantity: "120 tablets",
          }),
        ),
      ],
    },
    {
      daysAgo: 14,
      text: "More energy. Finish the course to refill her iron stores.",
      values: { pulse: "74", hemoglobin: "12.3", ferritin: "24" },
    },
  ],
};

const GOUT: SampleRecord = {
  patient: { name: "Jorge Nakamura Pires", birthDate: "1966-12-12", sex: "male" },
  visits: [
    {
      daysAgo: 160,
      text: "Third attack in the left big toe this year, now settled. Starting allopurinol at a low dose.",
      conditions: [{ name: "Gout", icdCode: "M10.9", since: "2021" }],
      values: { "uric-acid": "9.1", creatinine: "1.0" },
      documents: [createDailyPrescription("Allopurinol", "100 mg")],
    },
    {
      daysAgo: 118,
      text: "No rash and no attacks. Raising the dose.",
      values: { "uric-acid": "7.8" },
      documents: [createDailyPrescription("Allopurinol", "300 mg")],
    },
    { daysAgo: 33, text: "No attacks for five months.", values: { "uric-acid": "5.4" } },
  ],
};

const OBESITY: SampleRecord = {
  patient: { name: "Wagner Coelho Dantas", birthDate: "1979-08-25", sex: "male" },
  visits: [
    {
      daysAgo: 240,
      text: "Check-up. His father has diabetes. He prefers to try diet and cycling first.",
      conditions: [{ name: "Obesity", icdCode: "E66.9" }],
      values: { "blood-pressure": "134/86", weight: "104", height: "178", hba1c: "6.1" },
    },
    { daysAgo: 140, values: { weight: "99.5" } },
    {
      daysAgo: 41,
      text: "Cycles to work three days a week, and has given up soft drinks.",
      values: { "blood-pressure": "124/80", weight: "96", hba1c: "5.7" },
    },
  ],
};

const NEW_PATIENT: SampleRecord = {
  patient: { name: "Isadora Paiva Leme", birthDate: "2001-01-17", sex: "female" },
  visits: [],
};

export const FOLLOW_UP_RECORDS: SampleRecord[] = [
  DEPRESSION,
  KIDNEY_DISEASE,
  HYPOTHYROIDISM,
  CHILDHOOD_ASTHMA,
  ANAEMIA,
  GOUT,
  OBESITY,
  NEW_PATIENT,
];
