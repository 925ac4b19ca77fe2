import { compareBySeverity } from "../alerts";
import { joinParts, type Language } from "../common";
import { formatPartialDatePhrase } from "../conditions";
import { getIngredientKey } from "../documents";
import {
  formatMedicineName,
  getReactionDate,
  isPastCourse,
  listAllergyFlags,
  listCourses,
  type Course,
  type MedicineList,
  type Reaction,
} from "../medicines";
import type { MergedPair } from "./fields";
import type { MergeAllergyFlag } from "./requests";

type MedicineState = { list: MedicineList; allergies: string[] };
type Flag = Omit<MergeAllergyFlag, "medicineName">;

function describeReaction(reaction: Reaction, language: Language): Flag {
  const name = formatMedicineName(reaction);
  const date = formatPartialDatePhrase(getReactionDate(reaction), language);
  const sentence = {
    en: `The other record has an adverse reaction to ${name} ${date}`,
    "pt-BR": `O outro cadastro tem uma reação adversa a ${name} ${date}`,
  };
  return {
    severity: reaction.grade === "side-effect" ? "moderate" : "major",
    message: `${joinParts([sentence[language], reaction.note && `(${reaction.note})`], " ")}.`,
  };
}

function listNewFlags(
  course: Course,
  own: MedicineState,
  other: MedicineState,
  language: Language,
): Flag[] {
  const ownMessages = listAllergyFlags(course, own.allergies, language).map((flag) => flag.message);
  const allergyFlags = listAllergyFlags(course, other.allergies, language).filter(
    ({ message }) => !ownMessages.includes(message),
  );
  const reactionFlags = other.list.reactions
    .filter((reaction) => getIngredientKey(reaction) === getIngredientKey(course))
    .map((reaction) => describeReaction(reaction, language));
  return [...allergyFlags, ...reactionFlags];
}

/** What each record's allergies and reactions say of the other's medicines. Most severe first. */
export function listMergeAllergyFlags(
  { kept, duplicate }: MergedPair<MedicineState>,
  mergedList: MedicineList,
  language: Language,
): MergeAllergyFlag[] {
  const keptCourseIds = new Set(listCourses(kept.list).map(({ id }) => id));
  return listCourses(mergedList)
    .filter((course) => !isPastCourse(course))
    .flatMap((course) => {
      const [own, other] = keptCourseIds.has(course.id) ? [kept, duplicate] : [duplicate, kept];
      const medicineName = formatMedicineName(course);
      return listNewFlags(course, own, other, language).map((flag) => ({ ...flag, medicineName }));
    })
    .sort(compareBySeverity);
}
