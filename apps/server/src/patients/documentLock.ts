import type { Patient } from "@rubrica/clinical/patients";
import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { toPatient } from "./queries";

/** As `lockPatient`. A merge or its undo can move the document while this waits, so it checks again. */
export async function lockPatientOfDocument(tenant: Tenant, documentId: string): Promise<Patient> {
  const { db, professionalId } = tenant;
  const selectPatientId = db
    .selectFrom("documents")
    .select("patient_id")
    .where("professional_id", "=", professionalId)
    .where("id", "=", documentId);
  const row = await db
    .selectFrom("patients")
    .selectAll()
    .where("professional_id", "=", professionalId)
    .where("id", "=", selectPatientId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const document = await selectPatientId.executeTakeFirstOrThrow(() =>
    createNotFoundError("document"),
  );
  return row?.id === document.patient_id
    ? toPatient(row)
    : lockPatientOfDocument(tenant, documentId);
}
