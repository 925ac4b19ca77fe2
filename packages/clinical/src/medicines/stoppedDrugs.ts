import {
  listPatientAlerts,
  prepareDrugCheck,
  type ClinicalAlert,
  type StoppedDrug,
} from "../alerts";
import { formatShortDate, joinParts } from "../common";
import { getIngredientKey, type PrescriptionItem } from "../documents";
import { listActiveMedicines, type Course, type MedicineList, type Reaction } from "./medicine";
import { formatMedicineName, formatStopReason } from "./medicineLines";

const REACTION_LABELS = {
  serious: "Serious or allergic reaction to",
  "side-effect": "Side effect of",
  ungraded: "Adverse reaction to",
};

function convertReaction(reaction: Reaction): StoppedDrug {
  const { id, drugName, strength, grade, note } = reaction;
  const event = `${REACTION_LABELS[grade ?? "ungraded"]} ${formatMedicineName(reaction)} on ${formatShortDate(reaction.date)}`;
  return {
    id,
    drugName,
    strength,
    cause: grade === "side-effect" ? "side-effect" : "serious-reaction",
    description: `${joinParts([event, note && `(${note})`], " ")}.`,
  };
}

function convertStoppedCourse(course: Course): StoppedDrug {
  const { originId: id, drugName, strength } = course;
  const date = formatShortDate(course.stopDate ?? course.startDate);
  const description = `${formatMedicineName(course)} was stopped on ${date}: ${formatStopReason(course)}.`;
  return { id, drugName, strength, cause: "other", description };
}

/** Every adverse reaction, and each medicine that was stopped for another reason and not restarted. */
export function listStoppedDrugs(list: MedicineList): StoppedDrug[] {
  const prescribedKeys = new Set(
    [...listActiveMedicines(list), ...list.upcoming].map(getIngredientKey),
  );
  const stoppedCourses = list.past
    .filter(({ status, stopReason }) => status === "stopped" && stopReason !== "adverse-reaction")
    .filter((course) => !prescribedKeys.has(getIngredientKey(course)));
  return [...list.reactions.map(convertReaction), ...stoppedCourses.map(convertStoppedCourse)];
}

/** The server's alerts for allergies, reactions and stops, which need no rule table. */
export function findPatientAlerts(
  items: PrescriptionItem[],
  allergyTags: string[],
  list: MedicineList | undefined,
): ClinicalAlert[] {
  const stoppedDrugs = list ? listStoppedDrugs(list) : [];
  if (allergyTags.length + stoppedDrugs.length === 0) return [];
  return listPatientAlerts(prepareDrugCheck({ items, allergyTags, stoppedDrugs }));
}
