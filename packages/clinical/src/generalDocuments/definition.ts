import type { Profession } from "../accounts";
import type { LocalizedFieldErrors, Language, Localized } from "../common";
import type { Condition } from "../conditions";
import type { ThirdPartyLabel } from "../deliveries";
import type { DocumentContext, PrintoutBlock } from "../printouts";
import type { FieldValue, GeneralContent } from "./content";
import type { GeneralFacts } from "./facts";
import type { SuggestionGroup } from "./suggestions";

/**
 * How far a value is copied:
 * - "document": never (dates, findings);
 * - "patient": into a duplicate (a companion's name);
 * - "narrative": into a duplicate, and into a template if it is kept in the review;
 * - "reusable": into duplicates and templates.
 */
export type FieldScope = "document" | "patient" | "narrative" | "reusable";

export type FieldOption = {
  value: string;
  label: Localized;
  /** What prints, where that is not `label`. */
  wording?: Localized;
};

type FieldTypeOptions =
  | {
      type: "line";
      suggestionGroup?: SuggestionGroup;
      presets?: Record<Profession, readonly Localized[]>;
      inputKind?: "name" | "phone";
    }
  | { type: "prose" }
  /** Text with one item a line. */
  | { type: "list"; offersTreatments?: boolean }
  /** Text that needs `diagnosisConsent`. */
  | { type: "diagnosis" }
  | { type: "date"; limit?: "notFuture" | "notPast"; notBeforeKey?: string }
  | { type: "time"; afterKey?: string }
  | { type: "choice"; options: readonly FieldOption[] }
  | { type: "multiChoice"; options: readonly FieldOption[] }
  /** A colleague's letter starts with them ticked, and needs no agreement from the patient. */
  | { type: "conditions"; isForColleague: boolean }
  | { type: "latestValues" }
  | { type: "medicines"; isTickedByDefault: boolean; hasAmounts?: boolean }
  | { type: "allergies"; isTickedByDefault: boolean; isAlwaysPrinted?: boolean }
  | { type: "sections" }
  | { type: "planRows" };

export type FieldDefinition<Key extends string = string> = FieldTypeOptions & {
  key: Key;
  label: Localized;
  scope: FieldScope;
  placeholder?: Localized;
  hint?: Localized;
  /** Makes the field required, with this error while it is empty. */
  requiredMessage?: Localized;
  /** The field applies only while the choice `key` holds one of `values`. */
  condition?: { key: string; values: readonly string[] };
  /** Keys that cannot hold a value together with this field. */
  excludedKeys?: readonly string[];
  getInitialValue?: (context: DocumentContext) => FieldValue;
  /** Offers the patient's guardian below the field. Choosing them sets these values. */
  getGuardianValues?: (name: string, relationship: string) => Record<string, string>;
};

export type FieldType = FieldDefinition["type"];
export type FieldOfType<Type extends FieldType> = Extract<FieldDefinition, { type: Type }>;

const HISTORY_FIELD_TYPES = ["conditions", "medicines", "allergies", "latestValues"] as const;
export type HistoryFieldDefinition = FieldOfType<(typeof HISTORY_FIELD_TYPES)[number]>;

/** True for a field that holds ticks on the patient's record, and no typed text. */
export function isHistoryField(field: FieldDefinition): field is HistoryFieldDefinition {
  return HISTORY_FIELD_TYPES.some((type) => type === field.type);
}

export type FormCard<Key extends string = string> = {
  title: Localized;
  subtitle?: Localized;
  fields: readonly FieldDefinition<Key>[];
};

export type PrintedValues<Key extends string = string> = {
  /** Each field as it prints: merged, formatted and translated. Empty when it has no value. */
  printed: Record<Key | "title" | "bodyText", string>;
  tickedConditions: Condition[];
  content: GeneralContent;
  language: Language;
  mergeText: (text: string) => string;
};

export type KindDefinition<Key extends string = string> = {
  label: Localized;
  description: Localized;
  /** The professions that usually issue this kind. It orders the picker and restricts nothing. */
  professions: readonly Profession[];
  /** Printed unless the content has its own title. It defaults to `label`. */
  title: Localized;
  cards: readonly FormCard<Key>[];
  /** Rules that span several fields, or depend on the patient or the time. */
  validate?(content: GeneralContent, context: DocumentContext): LocalizedFieldErrors;
  /** What the list row stores besides its `summaryKeys`. It must hold no wording. */
  extractFacts(
    values: Omit<PrintedValues<NoInfer<Key>>, "language">,
  ): Partial<Omit<GeneralFacts, "type" | "kind" | "codes">>;
  /** The date, time and choice fields that `formatSummary` reads from `printed`. */
  summaryKeys?: readonly NoInfer<Key>[];
  /** The list row's summary. It defaults to `facts.text`, and includes it: a migrated row may have nothing else. */
  formatSummary?(values: {
    facts: GeneralFacts;
    printed: Record<NoInfer<Key>, string>;
    language: Language;
  }): string;
  /**
   * The only fields that the check page shows, for a kind that an employer checks. None may be
   * able to hold a diagnosis. Without them, the page shows the whole document.
   */
  excerptKeys?: readonly NoInfer<Key>[];
  /** True when the patient or their guardian signs it too. */
  takesPatientSignature?: boolean;
  /** For a kind that the patient hands to a third party. It gets a link of its own, labelled so. */
  getThirdPartyLabel?(content: GeneralContent): ThirdPartyLabel | null;
  /** Null entries are empty sections, which do not print. */
  buildBlocks(
    values: PrintedValues<NoInfer<Key>>,
    context: DocumentContext,
  ): (PrintoutBlock | null)[];
};

/** Infers the field keys from `cards`, so that a mistyped key in `printed` fails to compile. */
export function defineKind<const Key extends string>(
  definition: Omit<KindDefinition<Key>, "title"> & { title?: Localized },
): KindDefinition {
  return { title: definition.label, ...definition };
}
