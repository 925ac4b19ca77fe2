import type { Localized } from "@rubrica/clinical/common";
import { getLanguage } from "../../apps/mobile/src/i18n/language";

const EXPLANATION: Localized = {
  en: "This stands in for the phone's share sheet. Copy the message below.",
  "pt-BR": "Isto simula o compartilhamento do celular. Copie a mensagem abaixo.",
};

/** Shows the text in a prompt, from which it can be copied. */
export async function browserShareText(message: string): Promise<boolean> {
  return window.prompt(EXPLANATION[getLanguage()], message) !== null;
}
