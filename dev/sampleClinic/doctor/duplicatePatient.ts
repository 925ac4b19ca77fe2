import { createOralItem, createPrescription } from "../bodies";
import type { SampleAccount } from "../sampleAccount";
import { addSamplePatient } from "../samplePatient";

/** A second record of the warfarin patient. It lacks his allergy, so merging them flags the dipyrone. */
export async function seedDuplicatePatient(account: SampleAccount): Promise<void> {
  account.setDay(1);
  const patient = await addSamplePatient(account, {
    name: "Alvaro Reis",
    birthDate: "1958-09-02",
    sex: "male",
    phone: "(11) 95555-0178",
  });
  const dipyrone = createOralItem({
    drugName: "Dipyrone",
    strength: "500 mg",
    frequency: "Every 6 hours",
    asNeeded: true,
    durationDays: 10,
    quantity: "20 tablets",
  });
  await patient.addVisit({
    daysAgo: 1,
    text: "Walk-in. Low back pain after lifting a box, with no red flags.",
    documents: [createPrescription(dipyrone)],
  });
}
