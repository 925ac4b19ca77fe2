import type { SendProblem } from "@rubrica/clinical/deliveries";
import { sql } from "kysely";

/** For a query on `documents`. */
export const SEND_PROBLEM_COLUMN = sql<SendProblem | null>`(
  SELECT type FROM send_problems
  WHERE professional_id = documents.professional_id AND document_id = documents.id
)`.as("send_problem");
