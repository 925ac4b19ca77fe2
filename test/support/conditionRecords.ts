import { randomUUID } from "node:crypto";
import { DEFAULT_CONDITION_FIELDS, type Condition } from "@rubrica/clinical/conditions";
import type { TestAccount } from "./apiClient";

export function buildCondition(fields: Partial<Condition>): Condition {
  const identity = { id: randomUUID(), patientId: randomUUID(), revision: 1 };
  return { ...identity, ...DEFAULT_CONDITION_FIELDS, ...fields };
}

export function createCondition(
  account: TestAccount,
  patientId: string,
  fields: object = {},
): Promise<Condition> {
  const request = { id: randomUUID(), name: "Hypertension", ...fields };
  return account.post(`/patients/${patientId}/conditions`, request);
}

export function getConditionUrl({ id, patientId }: Condition): string {
  return `/patients/${patientId}/conditions/${id}`;
}

export function updateCondition(
  account: TestAccount,
  condition: Condition,
  changes: object,
): Promise<Condition> {
  return account.patch(getConditionUrl(condition), { revision: condition.revision, ...changes });
}
