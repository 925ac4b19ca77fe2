import {
  describeStoredFacts,
  type ClinicalDocument,
  type PreviewNotice,
} from "@rubrica/clinical/documents";
import { usesMedicines } from "@rubrica/clinical/generalDocuments";
import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";

const MAX_NOTICE_COUNT = 3;

const WORDING = {
  en: {
    title: "A prescription is still a draft",
    describeDraft: (summary: string) =>
      `It holds ${summary}. Signed without it, this letter lists the medicines as they stand now.`,
  },
  "pt-BR": {
    title: "Uma receita ainda é rascunho",
    describeDraft: (summary: string) =>
      `Ela contém ${summary}. Se for assinado sem ela, este documento lista os medicamentos como estão agora.`,
  },
};

/** For a letter that lists medicines: the latest draft prescriptions that are not in its `batch`. */
export async function listWaitingPrescriptionNotices(
  tenant: Tenant,
  draft: ClinicalDocument,
  batch: ClinicalDocument[],
): Promise<PreviewNotice[]> {
  if (!usesMedicines(draft)) return [];

  const prescriptions = await tenant.db
    .selectFrom("documents")
    .select(["id", "facts"])
    .where("professional_id", "=", tenant.professionalId)
    .where("patient_id", "=", draft.patientId)
    .where("status", "=", "draft")
    .where("type", "=", "prescription")
    .where(sql<boolean>`json_array_length(facts -> 'medicines') > 0`)
    .where(sql<boolean>`id <> ALL(${batch.map(({ id }) => id)}::uuid[])`)
    .orderBy("sort_at", "desc")
    .limit(MAX_NOTICE_COUNT)
    .execute();
  return prescriptions.map((row) => ({
    title: WORDING[tenant.language].title,
    message: WORDING[tenant.language].describeDraft(
      describeStoredFacts(row.facts, tenant.language).summary,
    ),
    waitingDraftId: row.id,
  }));
}
