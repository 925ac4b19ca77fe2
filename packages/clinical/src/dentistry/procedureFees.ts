import { z } from "zod";
import { getProcedureKey } from "./procedureKey";
import type { SignedRow } from "./treatmentPlan";

/** A row's fee covers all of its teeth, so a procedure has a last fee for each `toothCount`. */
export const procedureFeeSchema = z.object({
  procedure: z.string(),
  toothCount: z.int(),
  feeCents: z.int(),
});
export type ProcedureFee = z.output<typeof procedureFeeSchema>;

/** `rows` and the result are newest first. A row with no charge sets no fee. */
export function listLastFees(rows: SignedRow[]): ProcedureFee[] {
  const feesByKey = new Map<string, ProcedureFee>();
  for (const { procedure, teeth, feeCents } of rows) {
    const key = `${teeth.length}:${getProcedureKey(procedure)}`;
    if (feeCents > 0 && !feesByKey.has(key))
      feesByKey.set(key, { procedure, toothCount: teeth.length, feeCents });
  }
  return [...feesByKey.values()];
}

/** The fee for the nearest number of teeth, and among equally near ones the newest. */
export function findLastFee(
  fees: ProcedureFee[],
  procedure: string,
  toothCount: number,
): ProcedureFee | undefined {
  const key = getProcedureKey(procedure);
  const matchingFees = fees.filter((fee) => getProcedureKey(fee.procedure) === key);
  const distances = matchingFees.map((fee) => Math.abs(fee.toothCount - toothCount));
  return matchingFees[distances.indexOf(Math.min(...distances))];
}
