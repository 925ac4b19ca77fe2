import { getConditionCatalog, toTermKey } from "./catalog";
import type { ConditionFields } from "./condition";
import { listIcdCodes } from "./icdCodes";

/** Both ends are included, with their subcategories. */
type CodeRange = [first: string, last?: string];

const SENSITIVE_RANGES: Record<string, CodeRange[]> = {
  hiv: [["B20", "B24"], ["O98.7"], ["R75"], ["Z20.6"], ["Z21"]],
  sexuallyTransmitted: [["A50", "A64"], ["B97.7"], ["O98.1", "O98.3"], ["Z20.2"]],
  hepatitisTuberculosisAndLeprosy: [["A15", "A19"], ["A30"], ["B16", "B19"]],
  psychiatricAndSubstanceUse: [["F10", "F99"], ["K70"], ["Z72.1", "Z72.2"], ["Z73.0"]],
  selfHarmAndAbuse: [["T74"], ["X60", "X84"], ["Y05"], ["Z91.5"]],
  abortion: [["O02", "O08"]],
  sexualFunction: [["N48.4"]],
};

/** Smoking, bruxism, sleep and learning disorders are coded as psychiatric, and seldom withheld. */
const EXEMPT_RANGES: CodeRange[] = [["F17"], ["F45.8"], ["F51"], ["F80", "F83"]];

/** Parts of folded words, for the forms that no catalogue term has: "depressivo", "neurossífilis". */
// prettier-ignore
const SENSITIVE_WORD_STEMS = [
  "soropositiv", "htlv", "de prep ", "on prep ", " tarv ", "sifil", "syphil", "gonoc",
  "depressiv", "ansios", "esquizo", "schizo", "psicot", "psychot", "psiquiatr", "psychiatr",
  "autis", "personalidade", "personality", "afetivo", "affective", "transtorno borderline", "anorex",
  "alcool", "alcohol", "etilis", "maconha", "cannabis", "de crack", "crack use", "dependente quimic",
  "suicid", "automutil", "violenc", "estupro", "abus", "abort",
  "sexual", "eretil", "ejacul",
];
/** Harmless among other words, as in "borderline hypertension" or "tooth crack". */
const SENSITIVE_WHOLE_NAMES = ["borderline", "crack", "prep"];
/** As in "non-alcoholic fatty liver". */
const NEGATED_STEM_PATTERN = /\b(?:nao |non ?)alcoh?ol/g;

function isInRanges(icdCode: string, ranges: CodeRange[]): boolean {
  return ranges.some(
    ([first, last = first]) => icdCode >= first && icdCode.slice(0, last.length) <= last,
  );
}

function isSensitiveCode(icdCode: string | null): boolean {
  if (!icdCode || isInRanges(icdCode, EXEMPT_RANGES)) return false;
  return isInRanges(icdCode, Object.values(SENSITIVE_RANGES).flat());
}

let sensitivePattern: RegExp | undefined;

/** Matches a stem, or a whole sensitive term. Keys hold only letters, digits and spaces. */
function getSensitivePattern(): RegExp {
  if (sensitivePattern) return sensitivePattern;
  const paddedTermKeys = getConditionCatalog()
    .filter(({ icdCode }) => isSensitiveCode(icdCode))
    .flatMap(({ terms }) => terms.map(({ key }) => ` ${key} `));
  sensitivePattern = new RegExp([...SENSITIVE_WORD_STEMS, ...paddedTermKeys].join("|"));
  return sensitivePattern;
}

/** True when the code, or the words of the name, tell of a condition that is usually private. */
export function isUsuallyPrivate({
  name,
  icdCode,
}: Pick<ConditionFields, "name" | "icdCode">): boolean {
  const paddedKey = ` ${toTermKey(name).replace(NEGATED_STEM_PATTERN, "")} `;
  return (
    [icdCode, ...listIcdCodes(name)].some(isSensitiveCode) ||
    SENSITIVE_WHOLE_NAMES.includes(paddedKey.trim()) ||
    getSensitivePattern().test(paddedKey)
  );
}
