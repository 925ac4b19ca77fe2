import {
  listPatientAlerts,
  localizeAlert,
  prepareDrugCheck,
  type ClinicalAlert,
  type StoppedDrug,
} from "../alerts";
import { createLocalized, joinParts, type Language, type Localized } from "../common";
import { formatPartialDatePhrase } from "../conditions";
import { getIngredientKey, type PrescriptionItem } from "../documents";
import {
  getReactionDate,
  listActiveMedicines,
  type Course,
  type MedicineList,
  type Reaction,
} from "./medicine";
import { formatMedicineName, formatStopReason } from "./medicineLines";

const REACTION_LABELS = {
  serious: { en: "Serious or allergic reaction to", "pt-BR": "Reação grave ou alérgica a" },
  "side-effect": { en: "Side effect of", "pt-BR": "Efeito colateral de" },
  ungraded: { en: "Adverse reaction to", "pt-BR": "Reação adversa a" },
} satisfies Record<string, Localized>;

function convertReaction(reaction: Reaction): StoppedDrug {
  const { id, drugName, strength, grade, note } = reaction;
  const label = REACTION_LABELS[grade ?? "ungraded"];
  const name = formatMedicineName(reaction);
  const date = getReactionDate(reaction);
  const event: Localized = {
    en: `${label.en} ${name} ${formatPartialDatePhrase(date, "en")}`,
    "pt-BR": `${label["pt-BR"]} ${name} ${formatPartialDatePhrase(date, "pt-BR")}`,
  };
  return {
    id,
    drugName,
    strength,
    cause: grade === "side-effect" ? "side-effect" : "serious-reaction",
    description: createLocalized(
      (language) => `${joinParts([event[language], note && `(${note})`], " ")}.`,
    ),
  };
}

function convertStoppedCourse(course: Course): StoppedDrug {
  const { originId: id, drugName, strength } = course;
  const name = formatMedicineName(course);
  const date = course.recalledPeriod?.end ?? course.stopDate ?? course.startDate;
  const description: Localized = {
    en: `${name} was stopped ${formatPartialDatePhrase(date, "en")}: ${formatStopReason(course, "en")}.`,
    "pt-BR": `O uso de ${name} foi suspenso ${formatPartialDatePhrase(date, "pt-BR")}: ${formatStopReason(course, "pt-BR")}.`,
  };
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
  language: Language,
): ClinicalAlert[] {
  const stoppedDrugs = list ? listStoppedDrugs(list) : [];
  if (allergyTags.length + stoppedDrugs.length === 0) return [];
  const check = prepareDrugCheck({ items, allergyTags, stoppedDrugs });
  return listPatientAlerts(check).map((alert) => localizeAlert(alert, language));
}
