import { ADULT_AGE, isYoungerThan, joinParts } from "@rubrica/clinical/common";
import { formatDatedValue, formatMeasurementName } from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { MAX_HEADER_FONT_SCALE } from "../../../theme";
import { useLatestValues } from "../../measurements/hooks/useLatestValues";

type Props = { patient: Pick<Patient, "id" | "birthDate"> };

/** One line with what a dose may depend on: a child's latest weight, and anyone's latest eGFR. */
export function DosingValues({ patient }: Props): ReactElement | null {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const isChild = isYoungerThan(ADULT_AGE, patient.birthDate, useToday());
  const { latestValues, query } = useLatestValues(patient.id);

  function formatLatestValue(seriesKey: string): string | undefined {
    const value = latestValues?.find(({ key }) => key === seriesKey);
    if (!value) return undefined;
    const name = formatMeasurementName(value, language);
    return `${name} ${formatDatedValue(value, value.latest, language, "short")}`;
  }

  function describeMissingWeight(): string {
    if (latestValues) return t("dosing.noWeight");
    return query.error ? t("dosing.weightNotLoaded") : t("dosing.loadingWeight");
  }

  const hasLoadFailed = !latestValues && Boolean(query.error);
  const text = joinParts([
    isChild && (formatLatestValue("weight") ?? describeMissingWeight()),
    formatLatestValue("egfr"),
    !isChild && hasLoadFailed && t("dosing.egfrNotLoaded"),
  ]);
  if (!text) return null;

  return (
    <AppText variant="label" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {text}
    </AppText>
  );
}
