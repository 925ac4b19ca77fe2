import { formatShortDate, joinParts, type Language } from "@rubrica/clinical/common";
import {
  formatDayCount,
  formatStepsName,
  type PrescriptionItem,
  type Steps,
} from "@rubrica/clinical/documents";
import { formatRegimen } from "@rubrica/clinical/medicines";
import { getFixedT } from "i18next";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { useStableValue } from "../../../utils/useStableValue";

function formatDetails(item: PrescriptionItem, language: Language): string {
  const t = getFixedT(language, "prescriptions");
  return joinParts([
    formatRegimen(item, language),
    item.durationDays !== null && formatDayCount(item.durationDays, language),
    item.continuousUse && t("fields.continuous"),
    item.quantity && t("summary.quantity", { quantity: item.quantity }),
  ]);
}

function formatLaterStart(
  { startDate, startDelayDays }: PrescriptionItem,
  language: Language,
): string {
  const t = getFixedT(language, "prescriptions");
  if (startDate) return t("summary.startsOn", { date: formatShortDate(startDate, language) });
  if (!startDelayDays) return "";
  return t("summary.startsAfter", { delay: formatDayCount(startDelayDays, language) });
}

type Props = { steps: Steps<PrescriptionItem> };

export function ItemSummary(props: Props): ReactElement {
  // The editor groups the items into new arrays at each keystroke.
  const steps = useStableValue(props.steps);
  const { t } = useTranslation("prescriptions");
  const language = useLanguage();
  const [firstStep] = steps;
  const laterStart = formatLaterStart(firstStep, language);

  function renderStep(step: PrescriptionItem, index: number): ReactElement {
    const details = joinParts([steps.length > 1 && step.strength, formatDetails(step, language)]);
    const line = index > 0 ? t("summary.nextStep", { details }) : details;
    return (
      <Fragment key={index}>
        {line ? <AppText variant="secondary">{line}</AppText> : null}
        {step.instructions ? (
          <AppText variant="secondary" numberOfLines={2}>
            {step.instructions}
          </AppText>
        ) : null}
      </Fragment>
    );
  }

  return (
    <View style={styles.summary}>
      <AppText variant="item">
        {joinParts([formatStepsName(steps), firstStep.form]) || t("summary.unnamed")}
      </AppText>
      {laterStart ? (
        <AppText variant="label" color="primary">
          {laterStart}
        </AppText>
      ) : null}
      {steps.map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
});
