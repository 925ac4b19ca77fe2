import type { Localized } from "../common";
import {
  getSubjectLabel,
  listSubjectIds,
  resolveAllergyTag,
  splitCommaList,
  toNameKey,
  type ResolvedAllergyTag,
} from "../drugs";
import type { LocalizedAlert, Severity } from "./alert";
import { createCheckedDrug, describeDrug, type CheckedDrug } from "./checkedDrug";
import { CROSS_REACTIONS } from "./data/crossReactions";

/** `cause` is the id of the matched ingredient, or "name". */
export type AllergyMatch = { severity: Severity; cause: string; reason: Localized };

/** Each cross-reaction once for each direction. */
export const DIRECTED_CROSS_REACTIONS = CROSS_REACTIONS.flatMap(({ between, ...outcome }) => {
  const firstIds = splitCommaList(between[0]);
  const secondIds = splitCommaList(between[1]);
  return [
    { ...outcome, allergenIds: firstIds, drugIds: secondIds },
    { ...outcome, allergenIds: secondIds, drugIds: firstIds },
  ];
});

function matchIngredient(drug: CheckedDrug, tag: ResolvedAllergyTag): AllergyMatch | undefined {
  const ingredient = drug.ingredients.find((candidate) => tag.ingredients.includes(candidate));
  if (!ingredient) return undefined;
  return {
    severity: "major",
    cause: ingredient.id,
    reason: {
      en: `${describeDrug(drug, "en", ingredient)} has the same ingredient.`,
      "pt-BR": `${describeDrug(drug, "pt-BR", ingredient)} tem o mesmo princípio ativo.`,
    },
  };
}

function matchClass(drug: CheckedDrug, tag: ResolvedAllergyTag): AllergyMatch | undefined {
  for (const ingredient of drug.ingredients) {
    const classId = ingredient.classes.find((id) => tag.classIds.includes(id));
    if (!classId) continue;
    const reason = {
      en: `${describeDrug(drug, "en", ingredient)} is in the same class: ${getSubjectLabel(classId, "en")}.`,
      "pt-BR": `${describeDrug(drug, "pt-BR", ingredient)} é da mesma classe: ${getSubjectLabel(classId, "pt-BR")}.`,
    };
    return { severity: "major", cause: ingredient.id, reason };
  }
  return undefined;
}

function matchLiteralName(drug: CheckedDrug, tag: ResolvedAllergyTag): AllergyMatch | undefined {
  if (drug.isFullyRecognised && tag.isFullyRecognised) return undefined;
  const hasSameName = [...tag.literalWords, toNameKey(tag.text)].some(
    (name) => name !== "" && ` ${drug.nameKey} `.includes(` ${name} `),
  );
  if (!hasSameName) return undefined;
  return {
    severity: "major",
    cause: "name",
    reason: { en: `${drug.name} has the same name.`, "pt-BR": `${drug.name} tem o mesmo nome.` },
  };
}

function matchCrossReaction(drug: CheckedDrug, tag: ResolvedAllergyTag): AllergyMatch | undefined {
  for (const { allergenIds, drugIds, severity, message } of DIRECTED_CROSS_REACTIONS) {
    if (!allergenIds.some((id) => tag.subjectIds.has(id))) continue;
    const ingredient = drug.ingredients.find((candidate) =>
      listSubjectIds(candidate).some((id) => drugIds.includes(id)),
    );
    if (!ingredient) continue;
    return {
      severity,
      cause: ingredient.id,
      reason: {
        en: `${describeDrug(drug, "en", ingredient)} may cross-react. ${message.en}`,
        "pt-BR": `${describeDrug(drug, "pt-BR", ingredient)} pode causar reação cruzada. ${message["pt-BR"]}`,
      },
    };
  }
  return undefined;
}

/** The closest match of `drug` to `tag`. */
export function matchAllergen(
  drug: CheckedDrug,
  tag: ResolvedAllergyTag,
): AllergyMatch | undefined {
  return (
    matchIngredient(drug, tag) ??
    matchClass(drug, tag) ??
    matchLiteralName(drug, tag) ??
    matchCrossReaction(drug, tag)
  );
}

/** As `matchAllergen`, without classes and cross-reactions. */
export function matchSameDrug(
  drug: CheckedDrug,
  tag: ResolvedAllergyTag,
): AllergyMatch | undefined {
  return matchIngredient(drug, tag) ?? matchLiteralName(drug, tag);
}

/** At most one alert for each drug and tag. */
export function matchAllergies(drugs: CheckedDrug[], tags: ResolvedAllergyTag[]): LocalizedAlert[] {
  return drugs.flatMap((drug) =>
    tags.flatMap((tag, tagIndex): LocalizedAlert[] => {
      const match = matchAllergen(drug, tag);
      if (!match) return [];
      return [
        {
          id: `allergy:${drug.id}:${tagIndex}:${match.cause}`,
          kind: "allergy",
          severity: match.severity,
          message: {
            en: `Recorded allergy: ${tag.text}. ${match.reason.en}`,
            "pt-BR": `Alergia registrada: ${tag.text}. ${match.reason["pt-BR"]}`,
          },
          itemIndexes: drug.itemIndexes,
        },
      ];
    }),
  );
}

/** `itemIndexes` of each alert refers to `drugNames`. */
export function findAllergyAlerts(
  drugNames: readonly string[],
  allergyTags: readonly string[],
): LocalizedAlert[] {
  if (allergyTags.length === 0) return [];
  const drugs = drugNames.map((drugName, index) => createCheckedDrug({ drugName }, index));
  return matchAllergies(drugs, allergyTags.map(resolveAllergyTag));
}
