import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  formatDayCount,
  formatStepsName,
  type PrescriptionItem,
  type Steps,
} from "@rubrica/clinical/documents";
import { formatRegimen } from "@rubrica/clinical/medicines";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";

function formatDetails(item: PrescriptionItem): string {
  return joinParts([
    formatRegimen(item, "en"),
    item.durationDays !== null && formatDayCount(item.durationDays, "en"),
    item.continuousUse && "Continuous use",
    item.quantity && `Quantity: ${item.quantity}`,
  ]);
}

function formatLaterStart({ startDate, startDelayDays }: PrescriptionItem): string {
  if (startDate) return `Starts on ${formatShortDate(startDate)}`;
  return startDelayDays ? `Starts after ${formatDayCount(startDelayDays, "en")}` : "";
}

type Props = { steps: Steps<PrescriptionItem> };

export function ItemSummary({ steps }: Props): ReactElement {
  const [firstStep] = steps;
  const laterStart = formatLaterStart(firstStep);

  function renderStep(step: PrescriptionItem, index: number): ReactElement {
    const details = joinParts([steps.length > 1 && step.strength, formatDetails(step)]);
    const line = joinParts([index > 0 && "Then", details], " ");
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
        {joinParts([formatStepsName(steps), firstStep.form]) || "No drug name yet"}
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
