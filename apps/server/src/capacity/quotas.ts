import type { Localized } from "@rubrica/clinical/common";
import { MAX_CONDITION_COUNT } from "@rubrica/clinical/conditions";
import { sql, type RawBuilder } from "kysely";
import { createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";

type Quota = { rows: RawBuilder<unknown>; maxCount: number; message: Localized };

export const DRAFT_QUOTA: Quota = {
  rows: sql`documents WHERE status = 'draft'`,
  maxCount: 20_000,
  message: {
    en: "An account holds at most 20,000 drafts. Issue or discard some first.",
    "pt-BR": "Uma conta comporta até 20.000 rascunhos. Emita ou descarte alguns primeiro.",
  },
};

export const TEMPLATE_QUOTA: Quota = {
  rows: sql`templates`,
  maxCount: 2000,
  message: {
    en: "An account holds at most 2,000 templates. Delete some first.",
    "pt-BR": "Uma conta comporta até 2.000 modelos. Exclua alguns primeiro.",
  },
};

export const PROTOCOL_QUOTA: Quota = {
  rows: sql`protocols`,
  maxCount: 2000,
  message: {
    en: "An account holds at most 2,000 protocols. Delete some first.",
    "pt-BR": "Uma conta comporta até 2.000 protocolos. Exclua alguns primeiro.",
  },
};

export function createConditionQuota(patientId: string): Quota {
  return {
    rows: sql`conditions WHERE patient_id = ${patientId} AND removed_at IS NULL`,
    maxCount: MAX_CONDITION_COUNT,
    message: {
      en: "A patient's record holds at most 200 conditions and past procedures.",
      "pt-BR": "Um prontuário comporta até 200 condições e procedimentos anteriores.",
    },
  };
}

export function createOutsideMedicineQuota(patientId: string): Quota {
  return {
    rows: sql`outside_medicines WHERE patient_id = ${patientId}`,
    maxCount: 500,
    message: {
      en: "A patient's record holds at most 500 medicines prescribed elsewhere.",
      "pt-BR": "Um prontuário comporta até 500 medicamentos prescritos por outros profissionais.",
    },
  };
}

/**
 * Throws a 409 when the row `id` would exceed `quota`. A retry for a stored row passes.
 * It takes no lock, so concurrent creates can overshoot by a few rows.
 */
export async function assertWithinQuota(tenant: Tenant, quota: Quota, id: string): Promise<void> {
  const { rows } = await sql`
    SELECT FROM (SELECT professional_id, id FROM ${quota.rows}) AS counted
    WHERE professional_id = ${tenant.professionalId}
    HAVING count(*) >= ${quota.maxCount} AND NOT bool_or(id = ${id})`.execute(tenant.db);
  if (rows.length > 0) throw createConflictError("limit_reached", quota.message);
}
