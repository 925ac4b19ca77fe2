import { createLocalized, joinParts, type Localized } from "../common";
import {
  listAllergyClassIds,
  listSubjectIds,
  resolveAllergyTag,
  type ResolvedAllergyTag,
} from "../drugs";
import type { LocalizedAlert } from "./alert";
import { matchAllergen, matchSameDrug, type AllergyMatch } from "./allergyAlerts";
import type { CheckedDrug } from "./checkedDrug";
import { PHARMACOLOGIC_CLASS_IDS } from "./data/pharmacologicClasses";

export type Stop = {
  /** Distinguishes the stop within alert ids. */
  id: string;
  cause: "serious-reaction" | "side-effect" | "other";
  /** A sentence that says what was stopped, when and why. */
  description: Localized;
};

export type CheckedStop = Stop & { drug: CheckedDrug };

/** A reaction need not be allergic, so it also extends to drugs with the same action. */
function toAllergen({ name, ingredients, isFullyRecognised }: CheckedDrug): ResolvedAllergyTag {
  const subjectIds = ingredients.flatMap(listSubjectIds);
  return {
    ...resolveAllergyTag(name),
    ingredients,
    isFullyRecognised,
    subjectIds: new Set(subjectIds),
    classIds: [
      ...ingredients.flatMap(listAllergyClassIds),
      ...subjectIds.filter((id) => PHARMACOLOGIC_CLASS_IDS.includes(id)),
    ],
  };
}

function matchStop(
  drug: CheckedDrug,
  allergen: ResolvedAllergyTag,
  cause: Stop["cause"],
): AllergyMatch | undefined {
  if (cause === "serious-reaction") return matchAllergen(drug, allergen);
  const match = matchSameDrug(drug, allergen);
  return match && { ...match, severity: cause === "side-effect" ? "moderate" : "minor" };
}

/** At most one alert for each drug and stop. */
export function findStopAlerts(drugs: CheckedDrug[], stops: CheckedStop[]): LocalizedAlert[] {
  return stops.flatMap((stop) => {
    const allergen = toAllergen(stop.drug);
    return drugs.flatMap((drug): LocalizedAlert[] => {
      const match = matchStop(drug, allergen, stop.cause);
      if (!match) return [];
      const hasSameName = drug.nameKey === stop.drug.nameKey;
      return [
        {
          id: `stop:${drug.id}:${stop.id}`,
          kind: stop.cause === "other" ? "stop" : "reaction",
          severity: match.severity,
          message: createLocalized((language) =>
            joinParts([stop.description[language], !hasSameName && match.reason[language]], " "),
          ),
          itemIndexes: drug.itemIndexes,
        },
      ];
    });
  });
}
