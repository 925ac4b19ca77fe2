import { toothSchema } from "../common";
import { findCatalogEntries, getConditionCatalog, toTermKey } from "./catalog";
import type { Condition, ConditionFields } from "./condition";

type Diagnosis = Pick<ConditionFields, "name" | "icdCode">;

const SIDE_PATTERNS = { right: /\b(?:direit[ao]|right)\b/, left: /\b(?:esquerd[ao]|left)\b/ };

/** The teeth and sides that `name` gives, which an ICD-10 code does not. */
function listSites(name: string): string[] {
  const nameKey = toTermKey(name);
  const teeth = nameKey.split(" ").filter((word) => toothSchema.safeParse(word).success);
  const sides = Object.entries(SIDE_PATTERNS).filter(([, pattern]) => pattern.test(nameKey));
  return [...teeth.sort(), ...sides.map(([side]) => side)];
}

/** Two conditions that share a key are the same: by name, by synonym, or by code and site. */
function listIdentityKeys({ name, icdCode }: Diagnosis): string[] {
  const namedEntries = findCatalogEntries(name);
  // "Sinusitis" is a term of two entries, and Z96.6 codes both a hip and a knee.
  const synonyms = namedEntries.length === 1 ? namedEntries.map(({ names }) => names.en) : [];
  const codedEntries = getConditionCatalog().filter((entry) => entry.icdCode === icdCode);
  const codes =
    icdCode && codedEntries.length <= 1 ? [[icdCode, ...listSites(name)].join(" ")] : [];
  return [name, ...synonyms, ...codes].map(toTermKey).filter(Boolean);
}

/** The one of `conditions` that `diagnosis` repeats: an active one, or else a resolved one. */
export function findDuplicateCondition(
  diagnosis: Diagnosis,
  conditions: Condition[],
): Condition | undefined {
  const keys = listIdentityKeys(diagnosis);
  const duplicates = conditions.filter((condition) =>
    listIdentityKeys(condition).some((key) => keys.includes(key)),
  );
  return duplicates.find(({ status }) => status === "active") ?? duplicates[0];
}

/** The active conditions that repeat an earlier active one, as when two phones each added it. */
export function listRepeatedConditions(conditions: Condition[]): Condition[] {
  const earlierKeys = new Set<string>();
  const repeatedConditions: Condition[] = [];
  for (const condition of conditions.filter(({ status }) => status === "active")) {
    const keys = listIdentityKeys(condition);
    if (keys.some((key) => earlierKeys.has(key))) repeatedConditions.push(condition);
    for (const key of keys) earlierKeys.add(key);
  }
  return repeatedConditions;
}
