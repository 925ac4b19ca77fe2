import type { z } from "zod";
import type { Language, Localized } from "./language";

/** Messages in the reader's language, keyed by dotted field path, such as `prescriptionItems.0.dose`. */
export type FieldErrors = Record<string, string>;

/** What a rule returns. The API and the forms choose the language. */
export type LocalizedFieldErrors = Record<string, Localized>;

const schemaMessagesByEnglishText = new Map<string, Localized>();

/**
 * For a schema's fixed message. zod takes one string, so this registers `message` under its
 * English text, and returns that.
 */
export function defineSchemaMessage(message: Localized): string {
  schemaMessagesByEnglishText.set(message.en, message);
  return message.en;
}

/** For a message that a refinement builds, which may quote the input. */
export function addSchemaIssue(
  context: z.RefinementCtx,
  localizedMessage: Localized,
  path: string[] = [],
): void {
  const message = localizedMessage.en;
  context.addIssue({ code: "custom", path, message, params: { localizedMessage } });
}

type SchemaIssue = { message: string; params?: { localizedMessage?: Localized } };

/** zod's own messages describe a malformed request, which no form sends. */
export function getSchemaMessage({ message, params }: SchemaIssue): Localized {
  return (
    params?.localizedMessage ??
    schemaMessagesByEnglishText.get(message) ?? {
      en: message,
      "pt-BR": "Este campo está ausente ou tem um valor inválido.",
    }
  );
}

/** The first issue of each field. */
export function toFieldErrors(issues: readonly z.core.$ZodIssue[]): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const issue of issues) errors[issue.path.join(".")] ??= getSchemaMessage(issue);
  return errors;
}

export function localizeFieldErrors(errors: LocalizedFieldErrors, language: Language): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors).map(([path, message]) => [path, message[language]]),
  );
}
