import { listNestedTexts } from "@rubrica/clinical/common";

/** The Portuguese of every `Localized` text nested in `value`. Throws when there is none. */
export function getPortugueseText(value: unknown): string {
  const texts = listNestedTexts(value).filter(({ path }) => path.split(".").includes("pt-BR"));
  if (texts.length === 0) throw new Error(`value has no pt-BR text: ${JSON.stringify(value)}`);
  return texts.map(({ text }) => text).join("\n");
}
