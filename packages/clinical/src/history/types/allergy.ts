import { z } from "zod";
import { joinParts, type Language, type Localized } from "../../common";
import type { AllergyChange } from "../../patients";
import { defineEvent } from "../definition";

const ENGLISH_WORDING = {
  addition: "Allergy added",
  update: "Allergies updated",
  added: "Added",
  removed: "Removed",
  noKnownAllergies: "No known allergies",
  notRecorded: "Set back to not recorded",
};

const WORDING: Localized<typeof ENGLISH_WORDING> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    addition: "Alergia incluída",
    update: "Alergias atualizadas",
    added: "Inclusão",
    removed: "Remoção",
    noKnownAllergies: "Sem alergias conhecidas",
    notRecorded: "Voltaram a constar como não registradas",
  },
};

function formatChanges(change: AllergyChange, language: Language, separator?: string): string {
  const wording = WORDING[language];
  const parts = [
    change.added.length > 0 && `${wording.added}: ${change.added.join(", ")}`,
    change.removed.length > 0 && `${wording.removed}: ${change.removed.join(", ")}`,
    change.noKnownAllergies && wording.noKnownAllergies,
  ];
  return joinParts(parts, separator);
}

export const allergyDefinition = defineEvent({
  factsSchema: z.object({
    type: z.literal("allergy"),
    added: z.array(z.string()),
    removed: z.array(z.string()),
    noKnownAllergies: z.boolean(),
  }),
  filterLabel: { en: "Allergy change", "pt-BR": "Mudança de alergia" },
  section: "allergies",

  describe(change, language) {
    const wording = WORDING[language];
    return change.added.length > 0 && change.removed.length === 0
      ? { label: wording.addition, summary: change.added.join(", ") }
      : { label: wording.update, summary: formatChanges(change, language) || wording.notRecorded };
  },

  buildLines: (change, language) => ({
    title: WORDING[language].update,
    details: [formatChanges(change, language, "; ")],
  }),
});

export type AllergyHistoryEntry = z.output<typeof allergyDefinition.entrySchema>;
