/**
 * What a column tells of allergies:
 * - `general`: all of them, as in "Alergias" or "Any known allergies?";
 * - `category`: only a part, as in "Food allergies" or "Adverse reactions";
 * - `specific`: the heading is part of the answer, as in "Alergia a penicilina".
 */
export type AllergyScope = "general" | "category" | "specific";

function toWordSet(text: string): Set<string> {
  return new Set(text.split(/\s+/));
}

const ALLERGY_WORD = /^(?:alerg(?!ista|olog)|allerg(?!ist|olog)|hipersensib|hypersensitiv)/;
const OTHER_ALLERGY_HEADING =
  /^(?:adrs?|(?:drug )?sensitivit(?:y|ies)|adverse (?:drug )?reactions?|reac(?:ao|oes) adversas?)$/;
const NEGATION_WORDS = toWordSet("no sem nega nao denies");
const METADATA_WORDS = toWordSet("date data reviewed updated");

const SEVERITY_WORDS = toWordSet(
  "severity criticality gravidade severidade grau intensidade nivel level",
);
// As in "Allergies and severity" or "Alergia/gravidade".
const CONJUNCTION = /[/,;&+]|\b(?:and|with|e|com)\b/i;

/** Words that name no allergen. The form takes "no drug allergies" as none known. */
const GENERAL_WORDS = toWordSet(`
  a ao aos as algum alguma algumas ja apresenta apresentou possui tem teve e ou o de do da se sim
  nao s n qual quais que tipo conhecida conhecidas medicamento medicamentos medicamentosa
  medicamentosas remedio remedios intolerancia intolerancias reacao reacoes adversa adversas ds
  desc descricao lista historico referidas relatadas paciente cliente voce
  any has have does you the to and or if yes no y which please specify list known drug drugs
  medication medications medicine medicines intolerances sensitivities adverse reactions adr adrs
  with com history status patient client`);
const CATEGORY_WORDS = toWordSet(`
  alimentar alimentares alimento alimentos ambientais respiratorias outra outras outros obs
  food foods environmental seasonal other non notes details`);

const FOLLOW_UP_HEADING =
  /^(?:|(?:se sim )?(?:a )?(?:qual|quais|que|especifique|especificar)|(?:if (?:yes|so) )?(?:please )?(?:which|to what|specify|list|details))$/;

/** `words` are those of `listHeadingWords`. Undefined for a heading that does not list allergies. */
export function findAllergyScope(words: string[]): AllergyScope | undefined {
  if (OTHER_ALLERGY_HEADING.test(words.join(" "))) return "category";
  const allergyIndex = words.findIndex((word) => ALLERGY_WORD.test(word));
  if (allergyIndex === -1) return undefined;
  // "No known allergies" and "Allergy review date" list none; "Allergies (yes/no)" does.
  const isNegated = words.slice(0, allergyIndex).some((word) => NEGATION_WORDS.has(word));
  if (isNegated || words.some((word) => METADATA_WORDS.has(word))) return undefined;

  const otherWords = words.filter(
    (word) => !ALLERGY_WORD.test(word) && !GENERAL_WORDS.has(word) && !SEVERITY_WORDS.has(word),
  );
  if (otherWords.length === 0) return "general";
  return otherWords.every((word) => CATEGORY_WORDS.has(word)) ? "category" : "specific";
}

/** True for "Allergy severity", whose values are no allergens. "Latex allergy severity" names one. */
export function isAllergySeverityHeading(heading: string, words: string[]): boolean {
  return (
    words.some((word) => SEVERITY_WORDS.has(word)) &&
    !CONJUNCTION.test(heading.replaceAll("_", " ")) &&
    findAllergyScope(words) !== "specific"
  );
}

/** True for "Qual?", and for no heading, as under a merged cell. */
export function isFollowUpHeading(words: string[]): boolean {
  return FOLLOW_UP_HEADING.test(words.join(" "));
}
