import { MAX_LIST_LENGTH, MAX_PROSE_LENGTH, type Localized } from "@rubrica/clinical/common";
import type { MergePreview } from "@rubrica/clinical/patientMerge";
import { ApiError, createConflictError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";

export const MERGE_MESSAGES = {
  sameRecord: {
    en: "Choose another record to merge with this one.",
    "pt-BR": "Escolha outro cadastro para unificar com este.",
  },
  alreadyMerged: {
    en: "One of these records has already been merged into another.",
    "pt-BR": "Um destes cadastros já foi unificado com outro.",
  },
  stalePreview: {
    en: "One of the records changed after the comparison. Review it again before merging.",
    "pt-BR": "Um dos cadastros mudou depois da comparação. Revise de novo antes de unificar.",
  },
  identityDiffers: {
    en: "The birth dates or tax IDs differ. Confirm that both records are the same person.",
    "pt-BR":
      "As datas de nascimento ou os CPFs são diferentes. Confirme que os dois cadastros são da mesma pessoa.",
  },
  notesTooLong: {
    en: "Together the notes are over 20,000 characters. Keep one record's, or shorten them first.",
    "pt-BR":
      "Juntas, as observações passam de 20.000 caracteres. Mantenha as de um cadastro ou encurte-as primeiro.",
  },
  restoredNotesTooLong: {
    en: "With the notes that would come back, this record's are over 20,000 characters. Shorten them first.",
    "pt-BR":
      "Com as observações que voltariam, as deste cadastro passam de 20.000 caracteres. Encurte-as primeiro.",
  },
  tooManyAllergies: {
    en: "A patient's record holds at most 100 allergies.",
    "pt-BR": "Um prontuário comporta até 100 alergias.",
  },
  oneIsDeceased: {
    en: "Only one of these records has a death recorded. Record it in the other too, or undo it, before merging.",
    "pt-BR":
      "Só um destes cadastros tem óbito registrado. Registre-o também no outro, ou desfaça-o, antes de unificar.",
  },
  deathDatesDiffer: {
    en: "These records have different dates of death. Correct one before merging.",
    "pt-BR": "Estes cadastros têm datas de óbito diferentes. Corrija uma delas antes de unificar.",
  },
  deathBeforeBirth: {
    en: "The recorded death is before the birth date that would come back. Undo the death first.",
    "pt-BR":
      "O óbito registrado é anterior à data de nascimento que voltaria. Desfaça primeiro o óbito.",
  },
  laterMerge: {
    en: "Another record was merged into this one since. Undo that merge first.",
    "pt-BR": "Outro cadastro foi unificado com este depois. Desfaça primeiro essa unificação.",
  },
} satisfies Record<string, Localized>;

export function assertWithinAllergyLimit(allergies: string[]): void {
  if (allergies.length > MAX_LIST_LENGTH) {
    throw createConflictError("limit_reached", MERGE_MESSAGES.tooManyAllergies);
  }
}

export function assertRestoredNotesFit(notes: string | null): void {
  if (notes && notes.length > MAX_PROSE_LENGTH) {
    throw createConflictError("limit_reached", MERGE_MESSAGES.restoredNotesTooLong);
  }
}

/** The `ApiError` that `check` throws, for a preview to show. */
export async function findRefusal(
  { language }: Tenant,
  check: () => Promise<void>,
): Promise<MergePreview["refusal"]> {
  try {
    await check();
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.body.code, message: error.body.message[language] };
  }
}
