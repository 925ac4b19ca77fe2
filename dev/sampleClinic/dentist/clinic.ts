import type { SampleAccount, SampleProfile } from "../sampleAccount";
import { seedSampleRecord, type SampleBody } from "../samplePatient";
import { AFTERCARE, ATTENDANCE, EXTRACTION_ITEMS } from "./bodies";
import { seedPatientWithPlan, seedValvePatient } from "./patientsInTreatment";
import { ROUTINE_RECORDS } from "./routinePatients";

export const DENTIST_PROFILE: SampleProfile = {
  name: "Rafael Nogueira",
  councilNumber: "000456",
  councilState: "SP",
  specialty: "Oral surgery",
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

  await seedPatientWithPlan(account);
  await seedValvePatient(account);
  for (const record of ROUTINE_RECORDS) await seedSampleRecord(account, record);
}
