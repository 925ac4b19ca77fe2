import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatShortDate, type Localized } from "@rubrica/clinical/common";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useLanguage } from "../../i18n/language";
import type { DateTimeInputProps } from "../../services/deviceServices";
import { spacing } from "../../theme";
import { Button } from "../buttons/Button";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { Sheet } from "../sheets/Sheet";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Day first and 24 hours, as the app shows the value. */
const PICKER_LOCALES: Localized = { en: "en-GB", "pt-BR": "pt-BR" };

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
  const language = useLanguage();
  const { t } = useTranslation();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const valueText = value !== null && mode === "date" ? formatShortDate(value, language) : value;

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
      // The rest of the dialog is in the phone's language.
      negativeButton: { label: t("actions.cancel") },
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <>
      <Touchable
        role="button"
        label={`${label}, ${valueText ?? t("fields.notSet")}`}
        onPress={openPicker}
        style={styles.trigger}
      >
        <AppText color={valueText ? "text" : "textSecondary"} style={styles.value}>
          {valueText ?? t("actions.choose")}
        </AppText>
        <Icon name={mode === "date" ? "calendar-outline" : "time-outline"} />
      </Touchable>
      {sheetDate && (
        <Sheet title={label} disableContentDrag onClose={() => setSheetDate(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={PICKER_LOCALES[language]}
            themeVariant="light"
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
          <Button label={t("actions.done")} onPress={() => commitDate(sheetDate)} />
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
