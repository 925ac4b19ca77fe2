import { getConditionCatalog, toTermKey } from "./catalog";
import type { ConditionFields } from "./condition";
import { parseIcdCode } from "./icdCodes";

/** Both ends are included, with their subcategories. */
type CodeRange = [first: string, last?: string];

const SENSITIVE_RANGES: Record<string, CodeRange[]> = {
  hiv: [["B20", "B24"], ["O98.7"], ["R75"], ["Z20.6"], ["Z21"]],
  sexuallyTransmitted: [["A50", "A64"], ["B97.7"], ["O98.1", "O98.3"], ["Z20.2"]],
  hepatitisTuberculosisAndLeprosy: [["A15", "A19"], ["A30"], ["B16", "B19"]],
  psychiatricAndSubstanceUse: [["F10", "F99"], ["K70"], ["Z72.1", "Z72.2"]],
  selfHarmAndAbuse: [["T74"], ["X60", "X84"], ["Y05"], ["Z91.5"]],
  abortion: [["O02", "O08"]],
  sexualFunction: [["N48.4"]],
};

/** Smoking, bruxism, sleep and learning disorders are coded as psychiatric, and seldom withheld. */
const EXEMPT_RANGES: CodeRange[] = [["F17"], ["F45.8"], ["F51"], ["F80", "F83"]];

function isInRanges(icdCode: string, ranges: CodeRange[]): boolean {
  return ranges.some(
    ([first, last = first]) => icdCode >= first && icdCode.slice(0, last.length) <= last,
  );
}

function isSensitiveCode(icdCode: string | null): boolean {
  if (!icdCode || isInRanges(icdCode, EXEMPT_RANGES)) return false;
  return isInRanges(icdCode, Object.values(SENSITIVE_RANGES).flat());
}

let sensitiveTermKeys: string[] | undefined;

function listSensitiveTermKeys(): string[] {
  sensitiveTermKeys ??= getConditionCatalog()
    .filter(({ icdCode }) => isSensitiveCode(icdCode))
    .flatMap(({ terms }) => terms.map(({ key }) => key));
  return sensitiveTermKeys;
}

/** True when the code, or whole words of the name, tell of a condition that is usually private. */
export function isUsuallyPrivate({
  name,
  icdCode,
}: Pick<ConditionFields, "name" | "icdCode">): boolean {
  const paddedKey = ` ${toTermKey(name)} `;
  return (
    isSensitiveCode(icdCode) ||
    isSensitiveCode(parseIcdCode(name)) ||
    listSensitiveTermKeys().some((key) => paddedKey.includes(` ${key} `))
  );
}
