import { MAX_LIST_LENGTH, type Localized } from "@rubrica/clinical/common";
import { MAX_CONDITION_COUNT } from "@rubrica/clinical/conditions";
import type { Person } from "./personIndex";

export const ARCHIVED_MESSAGE: Localized = {
  en: "This patient's record is archived.",
  "pt-BR": "O cadastro deste paciente está arquivado.",
};

export const UNRECORDED_DEATH_MESSAGE: Localized = {
  en: "This row's date of death was left out. Record it in the patient's record.",
  "pt-BR": "A data do óbito desta linha ficou de fora. Registre-a no cadastro do paciente.",
};

export const TOO_MANY_ALLERGIES_MESSAGE: Localized = {
  en: `With this row's allergies, the record would have more than ${MAX_LIST_LENGTH}.`,
  "pt-BR": `Com as alergias desta linha, o cadastro teria mais de ${MAX_LIST_LENGTH}.`,
};

export const TOO_MANY_CONDITIONS_MESSAGE: Localized = {
  en: `Its conditions were left out: a record holds at most ${MAX_CONDITION_COUNT}.`,
  "pt-BR": `As condições desta linha ficaram de fora: um prontuário comporta até ${MAX_CONDITION_COUNT}.`,
};

export const OTHER_TAX_ID_MESSAGE: Localized = {
  en: "The tax ID differs from that of the patient with this name and birth date. If this is another person, add them by hand.",
  "pt-BR":
    "O CPF difere do CPF do paciente com este nome e data de nascimento. Se for outra pessoa, cadastre-a manualmente.",
};

function describePerson({ displayName, firstRowNumber }: Person): Localized {
  if (firstRowNumber === null) return { en: displayName, "pt-BR": displayName };
  return {
    en: `${displayName} (row ${firstRowNumber})`,
    "pt-BR": `${displayName} (linha ${firstRowNumber})`,
  };
}

/** `owner` is null when a minor shares the tax ID only with minors or invalid rows. */
export function describeSharedTaxId(owner: Person | null): Localized {
  if (!owner) {
    return {
      en: "The tax ID was left out: another row has it too, so it may be a parent's.",
      "pt-BR":
        "O CPF ficou de fora: ele também aparece em outra linha e pode ser de um responsável.",
    };
  }
  const name = describePerson(owner);
  return {
    en: `The tax ID was left out: ${name.en} has it.`,
    "pt-BR": `O CPF ficou de fora: ele já é de ${name["pt-BR"]}.`,
  };
}

export function describeSimilarPerson(person: Person): Localized {
  const name = describePerson(person);
  return {
    en: `${name.en} has the same birth date and a similar name. If they are one person, merge the records.`,
    "pt-BR": `${name["pt-BR"]} tem a mesma data de nascimento e nome parecido. Se for a mesma pessoa, unifique os cadastros.`,
  };
}

export function describeRepeatedRow(firstRowNumber: number): Localized {
  return {
    en: `Same name and birth date as row ${firstRowNumber}. Only this row's allergies and conditions are added.`,
    "pt-BR": `Mesmo nome e data de nascimento da linha ${firstRowNumber}. Desta linha entram apenas as alergias e as condições.`,
  };
}

export function describeNewAllergies(allergies: string[], isAdded: boolean): Localized {
  const list = allergies.join(", ");
  return isAdded
    ? { en: `Allergies added: ${list}.`, "pt-BR": `Alergias adicionadas: ${list}.` }
    : {
        en: `Allergies that the record lacks: ${list}.`,
        "pt-BR": `Alergias que não constam do cadastro: ${list}.`,
      };
}
