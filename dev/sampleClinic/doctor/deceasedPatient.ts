import { createContinuousItem, createPrescription } from "../bodies";
import type { SampleAccount } from "../sampleAccount";
import { addSamplePatient } from "../samplePatient";

export async function seedDeceasedPatient(account: SampleAccount): Promise<void> {
  account.setDay(70);
  const patient = await addSamplePatient(account, {
    name: "Eurico Bastos Leme",
    birthDate: "1936-09-02",
    sex: "male",
  });
  await patient.addVisit({
    daysAgo: 70,
    text: "Home visit. Breathless on dressing, ankles swollen. He wants to stay at home.",
    conditions: [{ name: "Heart failure", icdCode: "I50.9", since: "2018" }],
    documents: [createPrescription(createContinuousItem("Furosemide", "40 mg"))],
  });
  await patient.addVisit({
    daysAgo: 45,
    category: "call",
    text: "His daughter called: he died at home two days ago, in his sleep.",
  });
  await patient.recordDeath(47);
}
