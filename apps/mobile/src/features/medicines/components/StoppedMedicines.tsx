import { joinParts, type Language } from "@rubrica/clinical/common";
import {
  formatStopReason,
  REACTION_GRADE_LABELS,
  STOP_REASON_LABELS,
  type MedicineList,
  type Reaction,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { spacing, type ColorName } from "../../../theme";
import { isAdverseReaction } from "../describeCourse";

/** Adverse reactions show even beyond this count. */
const MAX_VISIBLE_COUNT = 3;

function describeReaction({ grade, note }: Reaction, language: Language): string {
  const label = grade
    ? REACTION_GRADE_LABELS[language][grade]
    : STOP_REASON_LABELS[language]["adverse-reaction"];
  return joinParts([label, note && `(${note})`], " ");
}

function renderLine(
  { id, drugName }: Pick<Reaction, "id" | "drugName">,
  text: string,
  color: ColorName,
): ReactElement {
  return (
    <AppText key={id} variant="secondary" color={color}>
      <AppText variant="label">{`${drugName} ·`}</AppText> {text}
    </AppText>
  );
}

type Props = { list: MedicineList; style: StyleProp<ViewStyle> };

export function StoppedMedicines({ list: { reactions, past }, style }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const otherStops = past.filter(
    (medicine) => medicine.status === "stopped" && !isAdverseReaction(medicine),
  );
  const visibleStops = otherStops.slice(0, Math.max(0, MAX_VISIBLE_COUNT - reactions.length));
  const hiddenCount = otherStops.length - visibleStops.length;
  return (
    <View role="group" aria-label={t("currentCard.stopped")} style={[styles.group, style]}>
      <AppText variant="overline" role="heading">
        {t("currentCard.stopped")}
      </AppText>
      {reactions.map((reaction) =>
        renderLine(reaction, describeReaction(reaction, language), "danger"),
      )}
      {visibleStops.map((medicine) =>
        renderLine(medicine, formatStopReason(medicine, language), "text"),
      )}
      {hiddenCount > 0 && (
        <AppText variant="secondary">{t("currentCard.moreStopped", { hiddenCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xxs } });
