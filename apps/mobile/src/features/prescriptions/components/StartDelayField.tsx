import { formatDayCount, MAX_START_DELAY_DAYS } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { IconButton } from "../../../components/buttons/IconButton";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import type { ItemFieldProps } from "../itemFieldProps";

const COMMON_DAY_COUNTS = [0, 7, 14, 21, 30, 60, 90, 180];

/** The later start of a template's or protocol's item, which has no date to count from. */
export function StartDelayField({ item, errors, onChange }: ItemFieldProps): ReactElement {
  const { t } = useTranslation("prescriptions");
  const language = useLanguage();
  const dayCount = item.startDelayDays ?? 0;

  function formatDelay(delayDays: number): string {
    if (delayDays === 0) return t("start.atOnce");
    return t("start.afterDelay", { delay: formatDayCount(delayDays, language) });
  }

  function setDayCount(newDayCount: number): void {
    onChange({ startDelayDays: newDayCount || null });
  }

  return (
    <FieldFrame label={t("start.delay")} error={errors.startDelayDays}>
      <Row>
        <IconButton
          icon="remove"
          label={t("start.daySooner")}
          disabled={dayCount <= 0}
          onPress={() => setDayCount(dayCount - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite" style={styles.value}>
          {formatDelay(dayCount)}
        </AppText>
        <IconButton
          icon="add"
          label={t("start.dayLater")}
          disabled={dayCount >= MAX_START_DELAY_DAYS}
          onPress={() => setDayCount(dayCount + 1)}
        />
      </Row>
      <ChipScroller>
        {COMMON_DAY_COUNTS.map((commonDayCount) => (
          <Chip
            key={commonDayCount}
            label={formatDelay(commonDayCount)}
            isSelected={commonDayCount === dayCount}
            onPress={() => setDayCount(commonDayCount)}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: "center" } });
