import type { Localized } from "@rubrica/clinical/common";

// Whole sentences, because in Portuguese the words agree with the record's gender.

export const NOT_FOUND_MESSAGES = {
  address: { en: "This address was not found.", "pt-BR": "Este endereço não foi encontrado." },
  attempt: { en: "This attempt was not found.", "pt-BR": "Esta tentativa não foi encontrada." },
  change: { en: "This change was not found.", "pt-BR": "Esta alteração não foi encontrada." },
  condition: { en: "This condition was not found.", "pt-BR": "Esta condição não foi encontrada." },
  document: { en: "This document was not found.", "pt-BR": "Este documento não foi encontrado." },
  file: { en: "This file was not found.", "pt-BR": "Este arquivo não foi encontrado." },
  image: { en: "This image was not found.", "pt-BR": "Esta imagem não foi encontrada." },
  link: { en: "This link was not found.", "pt-BR": "Este link não foi encontrado." },
  medicine: { en: "This medicine was not found.", "pt-BR": "Este medicamento não foi encontrado." },
  note: { en: "This note was not found.", "pt-BR": "Esta anotação não foi encontrada." },
  patient: { en: "This patient was not found.", "pt-BR": "Este paciente não foi encontrado." },
  patientImport: {
    en: "This import was not found.",
    "pt-BR": "Esta importação não foi encontrada.",
  },
  PDF: { en: "This PDF was not found.", "pt-BR": "Este PDF não foi encontrado." },
  protocol: { en: "This protocol was not found.", "pt-BR": "Este protocolo não foi encontrado." },
  reaction: { en: "This reaction was not found.", "pt-BR": "Esta reação não foi encontrada." },
  reply: { en: "This reply was not found.", "pt-BR": "Esta resposta não foi encontrada." },
  session: { en: "This session was not found.", "pt-BR": "Esta sessão não foi encontrada." },
  template: { en: "This template was not found.", "pt-BR": "Este modelo não foi encontrado." },
  value: { en: "This value was not found.", "pt-BR": "Este valor não foi encontrado." },
  worklistRow: { en: "This item was not found.", "pt-BR": "Este item não foi encontrado." },
} satisfies Record<string, Localized>;

export const STALE_REVISION_MESSAGES = {
  condition: {
    en: "This condition was changed on another device.",
    "pt-BR": "Esta condição foi alterada em outro aparelho.",
  },
  draft: {
    en: "This draft was changed on another device.",
    "pt-BR": "Este rascunho foi alterado em outro aparelho.",
  },
  patient: {
    en: "This patient was changed on another device.",
    "pt-BR": "O cadastro deste paciente foi alterado em outro aparelho.",
  },
  protocol: {
    en: "This protocol was changed on another device.",
    "pt-BR": "Este protocolo foi alterado em outro aparelho.",
  },
  template: {
    en: "This template was changed on another device.",
    "pt-BR": "Este modelo foi alterado em outro aparelho.",
  },
} satisfies Record<string, Localized>;

/** Followed by a colon and the stored content. */
export const ALREADY_SAVED: Localized = { en: "Already saved as", "pt-BR": "Já foi salvo como" };

export const SAVED_IN_OTHER_RECORD: Localized = {
  en: "Already saved in another record.",
  "pt-BR": "Já foi salvo em outro prontuário.",
};
