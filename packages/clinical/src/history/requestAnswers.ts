import { z } from "zod";
import { historyEntrySchema } from "./entry";

export const MAX_LISTED_ANSWER_COUNT = 100;

export const requestAnswersSchema = z.object({
  /** False after "No answer expected", a cancellation or a correction. */
  isExpected: z.boolean(),
  /** The entries that stand and answer any version of the request, newest first. */
  answers: z.array(historyEntrySchema),
});
export type RequestAnswers = z.output<typeof requestAnswersSchema>;
