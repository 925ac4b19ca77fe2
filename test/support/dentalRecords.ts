import { randomUUID } from "node:crypto";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { PlanRow } from "@rubrica/clinical/generalDocuments";
import type {
  NoteHistoryEntry,
  PlanHistoryEntry,
  ToothHistoryEntry,
} from "@rubrica/clinical/history";
import type { ApiClient, TestAccount } from "./apiClient";
import { issueDocument } from "./records";

export function buildPlanBody(rows: Partial<PlanRow>[]) {
  const fullRows = rows.map((row) => ({ procedure: "Filling", teeth: "", fee: "100", ...row }));
  return { type: "other", kind: "dental-plan", fields: { rows: fullRows } } as const;
}

export function issuePlan(
  account: TestAccount,
  patientId: string,
  rows: Partial<PlanRow>[],
  fields: object = {},
): Promise<ClinicalDocument> {
  return issueDocument(account, patientId, { ...buildPlanBody(rows), ...fields });
}

export function buildTickRequest(planId: string, rowIndex: number, fields: object = {}): object {
  return { id: randomUUID(), planId, rowIndex, date: "2025-03-10", ...fields };
}

export function tickRow(
  account: ApiClient,
  plan: { id: string; patientId: string },
  rowIndex: number,
  fields: object = {},
): Promise<NoteHistoryEntry> {
  const url = `/patients/${plan.patientId}/plan-ticks`;
  return account.post(url, buildTickRequest(plan.id, rowIndex, fields));
}

export function markPlan(
  account: ApiClient,
  plan: { id: string; patientId: string },
  fields: object = {},
): Promise<PlanHistoryEntry> {
  const body = { id: randomUUID(), planId: plan.id, isArchived: true, ...fields };
  return account.post(`/patients/${plan.patientId}/plan-marks`, body);
}

export function markTeeth(
  account: ApiClient,
  patientId: string,
  fields: object,
): Promise<ToothHistoryEntry> {
  const body = { id: randomUUID(), isMissing: true, ...fields };
  return account.post(`/patients/${patientId}/tooth-marks`, body);
}
