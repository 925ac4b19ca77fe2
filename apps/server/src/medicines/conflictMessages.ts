import {
  createLocalized,
  formatShortDate,
  joinParts,
  type CalendarDate,
  type Localized,
} from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import {
  formatMedicineName,
  formatRegimen,
  formatStopReason,
  type Course,
} from "@rubrica/clinical/medicines";

export const CONFLICT_MESSAGES = {
  courseChanged: {
    en: "This medicine has changed since you opened it. Check the list again.",
    "pt-BR": "Este medicamento mudou depois que você o abriu. Confira a lista de novo.",
  },
  otherPatientAction: {
    en: "This change was recorded for another patient.",
    "pt-BR": "Esta alteração foi registrada para outro paciente.",
  },
  otherPatientMedicine: {
    en: "This medicine was recorded for another patient.",
    "pt-BR": "Este medicamento foi registrado para outro paciente.",
  },
} satisfies Record<string, Localized>;

/** What an action's id already holds. `stop.stopReason` is null unless the action is a stop. */
export function describeStoredAction(
  calendarDate: CalendarDate,
  stop: Pick<Course, "stopReason" | "stopNote">,
): Localized {
  const date = createLocalized((language) => formatShortDate(calendarDate, language));
  if (!stop.stopReason) {
    return {
      en: `Another answer was already recorded on ${date.en}.`,
      "pt-BR": `Outra resposta já foi registrada em ${date["pt-BR"]}.`,
    };
  }
  return {
    en: `Already stopped on ${date.en}: ${formatStopReason(stop, "en")}.`,
    "pt-BR": `Uso já suspenso em ${date["pt-BR"]}: ${formatStopReason(stop, "pt-BR")}.`,
  };
}

/** What an outside medicine's id already holds. */
export function describeStoredMedicine(item: PrescriptionItem): Localized {
  const description = createLocalized((language) =>
    joinParts([formatMedicineName(item), formatRegimen(item, language, ", ")], ", "),
  );
  return {
    en: `Already recorded as: ${description.en}.`,
    "pt-BR": `Medicamento já registrado como: ${description["pt-BR"]}.`,
  };
}
