import { foldText } from "./text";

const MAX_PLACEHOLDER_LENGTH = 20;

const UNKNOWN_VALUE_KEYS = new Set([
  ..."na ni n/i null nan unknown ignorado desconhecido desconhecida".split(" "),
  ...["informado", "informada", "informadas", "consta", "sabe", "se aplica", "perguntado"].map(
    (ending) => `nao ${ending}`,
  ),
  ...["registrado", "registrada", "registradas"].map((ending) => `nao ${ending}`),
  ...["recorded", "informed", "provided", "applicable", "known", "asked"].map(
    (ending) => `not ${ending}`,
  ),
  "sem informacao",
]);
const NO_VALUE_KEY = /^(?:0|n|no|false|falso|none|nao|nao tem|nao possui|nenhuma?|sem)$/;

/** Folded, without periods. Empty for a text that is too long, or holds a number. */
export function toPlaceholderKey(text: string): string {
  if (text.length > MAX_PLACEHOLDER_LENGTH || /\d\d/.test(text)) return "";
  return foldText(text).replaceAll(".", "");
}

/** True for "unknown" or "não informado". */
export function isUnknownValue(text: string): boolean {
  return UNKNOWN_VALUE_KEYS.has(toPlaceholderKey(text));
}

/** True for "none" or "não tem". In an allergy column these are a finding. */
export function isNoValue(text: string): boolean {
  return NO_VALUE_KEY.test(toPlaceholderKey(text));
}
