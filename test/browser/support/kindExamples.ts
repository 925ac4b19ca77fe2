import type { Page } from "@playwright/test";
import type { DocumentKind } from "@rubrica/clinical/generalDocuments";

type KindExample = {
  /** Text typed into each field, by label. Every line must print as typed. */
  texts: Record<string, string>;
  /** Dates and times, by label. */
  pickers?: Record<string, string>;
  /** Radio buttons to tap before typing. */
  choices?: string[];
  fillRest?: (page: Page) => Promise<void>;
  /** What the pickers, choices and `fillRest` must print. */
  printed: string[];
};

async function addLetterList(page: Page) {
  await page.getByRole("button", { name: "Add list" }).click();
  await page.getByRole("textbox", { name: "Heading" }).fill("Please bring");
  await page
    .getByRole("textbox", { name: "Items, one on each line" })
    .fill("Your INR booklet\nYour tablets");
}

async function fillPlanRows(page: Page) {
  const firstRow = page.getByRole("group", { name: "Item 1" });
  await firstRow.getByRole("textbox", { name: "Procedure" }).fill("Ceramic crown");
  await firstRow.getByRole("textbox", { name: "Fee" }).fill("1.234,50");
  await firstRow.getByRole("button", { name: "Teeth" }).click();
  await page.getByRole("checkbox", { name: "Tooth 46" }).click();
  await page.getByRole("tab", { name: "Child" }).click();
  await page.getByRole("checkbox", { name: "Tooth 75" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Add procedure" }).click();
  const secondRow = page.getByRole("group", { name: "Item 2" });
  await secondRow.getByRole("textbox", { name: "Procedure" }).fill("Scale and polish");
  await secondRow.getByRole("textbox", { name: "Fee" }).fill("R$ 200");
}

export const KIND_EXAMPLES: Record<DocumentKind, KindExample> = {
  letter: {
    texts: {
      Title: "Before and after your procedure",
      Text: "Proceed if INR <3.5 & platelets >50; dose <half usual. Fee R$ 200",
    },
    fillRest: addLetterList,
    printed: ["Please bring", "Your INR booklet", "Your tablets"],
  },
  attendance: {
    texts: { Purpose: "Blood pressure review" },
    pickers: { Date: "2025-03-04", Arrival: "09:15", Departure: "10:30" },
    printed: ["on 4 March 2025, from 09:15 to 10:30", "does not grant leave"],
  },
  companion: {
    texts: { "Companion's name": "Rui Prado", "Relationship to the patient": "Brother" },
    pickers: { Date: "2025-03-04" },
    choices: ["Afternoon"],
    printed: ["accompanied Ana Teste", "in the afternoon"],
  },
  referral: {
    texts: {
      Specialty: "Cardiology",
      "Colleague or service": "Dr Paulo Nunes",
      Question: "Is a stress test indicated?",
      "Clinical summary": "Chest tightness on climbing stairs for six weeks, eased by rest.",
      Results: "ECG in sinus rhythm. LDL 162 mg/dL.",
    },
    choices: ["Urgent"],
    printed: ["URGENT", "Losartan", "penicillin"],
  },
  "referral-reply": {
    texts: {
      "Colleague or service": "Dr Helena Costa",
      Findings: "No sign of ischaemia at a good workload.",
      "What was done": "Stress test and echocardiogram.",
      "Changes of medicine": "Atorvastatin 20 mg started",
      Plan: "Repeat the lipids in three months.",
    },
    choices: ["The referrer"],
    printed: ["returning the patient to your care", "penicillin"],
  },
  "consultation-request": {
    texts: { Procedure: "Surgical extraction", "Other questions": "What is the latest INR?" },
    pickers: { "Planned date": "2099-05-20" },
    fillRest: (page) => page.getByRole("checkbox", { name: "Antibiotic cover" }).click(),
    printed: ["20 May 2099", "Is antibiotic prophylaxis indicated?", "Your reply"],
  },
  report: {
    texts: {
      "Requested by": "Occupational health",
      History: "Low back pain since March, after lifting.",
      Findings: "Reduced lumbar movement. Normal power and sensation.",
      "What was tried": "Physiotherapy for twelve weeks\nNaproxen for ten days",
      Limitations: "Cannot lift over 10 kg.",
      Prognosis: "Gradual recovery is expected.",
    },
    printed: ["Clinical report"],
  },
  "insurer-letter": {
    texts: {
      "Item requested": "MRI of the lumbar spine",
      Insurer: "Vida Plena",
      "Diagnosis or ICD code": "Lumbar radiculopathy (M54.1)",
      "What was tried": "Physiotherapy for twelve weeks, without relief",
      "Risk of going without": "Lasting nerve damage.",
    },
    fillRest: (page) => page.getByRole("checkbox", { name: "The patient agreed" }).click(),
    printed: ["The patient agreed to the diagnosis"],
  },
  fitness: {
    texts: { Activity: "Swimming", Restrictions: "No diving for three months." },
    pickers: { "Valid until": "2099-07-01" },
    choices: ["Restricted"],
    printed: ["Fit with restrictions", "1 July 2099"],
  },
  consent: {
    texts: {
      Procedure: "Skin biopsy",
      Site: "Left forearm",
      Aim: "To learn what the lesion is.",
      Risks: "Bleeding\nA small scar",
      Alternatives: "Observation for three months",
      "Result of no treatment": "A cancer could be missed.",
      "Guardian's name": "Rui Prado",
    },
    choices: ["Guardian"],
    printed: ["as legal guardian of Ana Teste", "I may withdraw this consent"],
  },
  aftercare: {
    texts: {
      Procedure: "Skin biopsy",
      Site: "Left forearm",
      "What to do": "Keep the dressing dry for 48 hours\nThen wash it daily",
      "What to avoid": "Swimming",
      "Warning signs": "Fever\nSpreading redness",
      "Phone for questions": "(11) 3456-7890",
    },
    pickers: { "Review date": "2099-01-14" },
    printed: ["14 January 2099"],
  },
  "dental-plan": {
    texts: { Alternatives: "Extraction and an implant." },
    fillRest: fillPlanRows,
    printed: ["46, 75", "Ceramic crown", "R$ 1,234.50", "Scale and polish", "R$ 1,434.50"],
  },
  "travel-letter": {
    texts: { Destination: "Portugal", "Devices and supplies": "CPAP machine" },
    pickers: { Departure: "2099-02-01", Return: "2099-02-20" },
    fillRest: (page) => page.getByRole("textbox", { name: "Amount carried" }).fill("30 tablets"),
    printed: ["1 February 2099", "20 February 2099", "Losartan", "30 tablets", "penicillin"],
  },
};

export async function fillExample(
  page: Page,
  { texts, pickers = {}, choices = [], fillRest }: KindExample,
) {
  for (const name of choices) await page.getByRole("radio", { name, exact: true }).click();
  for (const [label, value] of Object.entries({ ...texts, ...pickers }))
    await page.getByLabel(label, { exact: true }).fill(value);
  await fillRest?.(page);
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover({ position: { x: 30, y: 120 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 1; step <= 8; step += 1)
    await page.mouse.move(x + 30 + step * 25, y + (step % 2 === 0 ? 120 : 60), { steps: 2 });
  await page.mouse.up();
}
