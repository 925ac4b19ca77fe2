import { formatDayCount, MAX_START_DELAY_DAYS } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { IconButton } from "../../../components/buttons/IconButton";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import type { ItemFieldProps } from "../itemFieldProps";

const COMMON_DAY_COUNTS = [0, 7, 14, 21, 30, 60, 90, 180];

function formatDelay(dayCount: number): string {
  return dayCount === 0 ? "At once" : `After ${formatDayCount(dayCount, "en")}`;
}

/** The later start of a template's or protocol's item, which has no date to count from. */
export function StartDelayField({ item, errors, onChange }: ItemFieldProps): ReactElement {
  const dayCount = item.startDelayDays ?? 0;

  function setDayCount(newDayCount: number): void {
    onChange({ startDelayDays: newDayCount || null });
  }

  return (
    <FieldFrame label="Starts" error={errors.startDelayDays}>
      <Row>
        <IconButton
          icon="remove"
          label="One day sooner"
          disabled={dayCount <= 0}
          onPress={() => setDayCount(dayCount - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite" style={styles.value}>
          {formatDelay(dayCount)}
        </AppText>
        <IconButton
          icon="add"
          label="One day later"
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
