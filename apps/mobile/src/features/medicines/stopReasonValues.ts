import { addSchemaIssue, lineSchema, type Localized } from "@rubrica/clinical/common";
import type { ReactionGrade, StopReason } from "@rubrica/clinical/medicines";
import { z } from "zod";

export const NO_CHOICE_MESSAGE: Localized = {
  en: "Choose one of the two.",
  "pt-BR": "Escolha uma das duas opções.",
};
const NO_ALLERGY_MESSAGE: Localized = { en: "Name the allergy.", "pt-BR": "Informe a alergia." };

/** The values that `StopReasonFields` edits, in the forms of a stop and of a past medicine. */
export type StopReasonValues = {
  reason: StopReason;
  note: string | null;
  reactionGrade?: ReactionGrade | null;
  addsAllergy: boolean;
  allergyTag: string;
};

export const ALLERGY_SHAPE = { addsAllergy: z.boolean(), allergyTag: lineSchema };

export function refineStopReason(values: StopReasonValues, context: z.RefinementCtx): void {
  if (values.addsAllergy && values.allergyTag === "")
    addSchemaIssue(context, NO_ALLERGY_MESSAGE, ["allergyTag"]);
  if (values.reason === "adverse-reaction" && values.reactionGrade === null)
    addSchemaIssue(context, NO_CHOICE_MESSAGE, ["reactionGrade"]);
}
