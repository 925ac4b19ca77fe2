import { z } from "zod";

const drugFactsSchema = z.object({
  /** PubChem's compound id. */
  cid: z.int(),
  formula: z.string().nullable(),
  /** Molecular weight in g/mol. */
  weight: z.string().nullable(),
  iupacName: z.string().nullable(),
});
export type DrugFacts = z.infer<typeof drugFactsSchema>;

export const drugFactsReportSchema = z.object({
  /** One for each ingredient or unlisted name. `facts` is null when none are available. */
  compounds: z.array(z.object({ name: z.string(), facts: drugFactsSchema.nullable() })),
});
export type DrugFactsReport = z.infer<typeof drugFactsReportSchema>;
