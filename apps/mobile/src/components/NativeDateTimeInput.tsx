import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatShortDate } from "@rubrica/clinical/common";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import type { DateTimeInputProps } from "../services/deviceServices";
import { spacing } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function toPickerDate(mode: DateTimeInputProps["mode"], value: string | null): Date {
  if (value === null) return new Date();
  // Noon exists on every day; midnight does not where daylight saving starts at 00:00.
  return parseISO(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`);
}

export function NativeDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const valueText = value !== null && mode === "date" ? formatShortDate(value) : value;

  function commitDate(date: Date): void {
    setSheetDate(null);
    onChange(format(date, VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    const initialDate = toPickerDate(mode, value);
    if (Platform.OS !== "android") return setSheetDate(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <>
      <Touchable
        role="button"
        label={`${label}, ${valueText ?? "not set"}`}
        onPress={openPicker}
        style={styles.trigger}
      >
        <AppText color={valueText ? "text" : "textSecondary"} style={styles.value}>
          {valueText ?? "Choose"}
        </AppText>
        <Icon name={mode === "date" ? "calendar-outline" : "time-outline"} />
      </Touchable>
      {sheetDate && (
        <Sheet title={label} disableContentDrag onClose={() => setSheetDate(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => commitDate(sheetDate)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  value: { flex: 1 },
  picker: { alignSelf: "center" },
});
