import { z } from "zod";
import { documentKindSchema } from "./content";

const suggestionGroupSchema = z.enum(["specialties", "colleagues", "insurers", "procedures"]);
export type SuggestionGroup = z.infer<typeof suggestionGroupSchema>;

export const suggestionsSchema = z.object({
  /** The kinds among the recent documents, most used first. */
  kinds: z.array(documentKindSchema),
  /** Earlier values of each group, most used first. */
  values: z.record(suggestionGroupSchema, z.array(z.string())),
  /** The exams of the recent requests, most used first. */
  examNames: z.array(z.string()).default([]),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;
