import { removeDirectionIsolates } from "../common";
import {
  isPlanRowFilled,
  parseFee,
  readPlanRows,
  splitTeeth,
  type FieldValue,
} from "../generalDocuments";
import type { SignedRow } from "./treatmentPlan";

/** `printedProcedures` is the printout's column, in which blanks and merge fields are filled. */
export function toSignedRows(
  typedRows: FieldValue | undefined,
  printedProcedures: string[],
): SignedRow[] {
  return readPlanRows(typedRows)
    .filter(isPlanRowFilled)
    .map(({ procedure, teeth, fee }, index) => ({
      procedure: removeDirectionIsolates(printedProcedures[index] ?? procedure),
      teeth: splitTeeth(teeth).sort(),
      // Issuing has validated every fee.
      feeCents: parseFee(fee).cents ?? 0,
    }));
}
