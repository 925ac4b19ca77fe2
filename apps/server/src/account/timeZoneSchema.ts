import { defineSchemaMessage, lineSchema } from "@rubrica/clinical/common";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = lineSchema.refine(
  isTimeZone,
  defineSchemaMessage({
    en: "Choose a time zone such as America/Sao_Paulo.",
    "pt-BR": "Escolha um fuso horário, como America/Sao_Paulo.",
  }),
);
