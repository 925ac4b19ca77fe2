import { z } from "zod";
import type { Localized } from "../../common";
import { defineEvent } from "../definition";

const LABEL: Localized = { en: "Death", "pt-BR": "Óbito" };
const WITHDRAWN_TITLE: Localized = { en: "Entry withdrawn", "pt-BR": "Registro retirado" };

const factsSchema = z.object({
  type: z.literal("death"),
  /** Holds one mark once the death is undone, or its date is corrected. */
  amendments: z.array(z.object({ kind: z.literal("error"), date: z.iso.date() })),
});

function isMarkedAsError({ amendments }: z.output<typeof factsSchema>): boolean {
  return amendments.length > 0;
}

/** The entry's date is the date of death. */
export const deathDefinition = defineEvent({
  factsSchema,
  filterLabel: LABEL,
  section: "notes",
  describe: (_death, language) => ({ label: LABEL[language], summary: "" }),
  buildLines: (death, language) => ({
    title: (isMarkedAsError(death) ? WITHDRAWN_TITLE : LABEL)[language],
    details: [],
  }),
  isVoid: isMarkedAsError,
});
