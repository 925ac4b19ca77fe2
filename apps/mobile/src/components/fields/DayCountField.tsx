import { localizeFieldErrors, parseDayCount } from "@rubrica/clinical/common";
import { findRejectedDaysErrors } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useLanguage } from "../../i18n/language";
import { TextField, type TextFieldProps } from "./TextField";

type Props = Omit<TextFieldProps, "value" | "onChange"> & {
  value: number | null;
  rejectedText: string | undefined;
  /** The caller stores both, so that validation sees rejected text after this field unmounts. */
  onChange: (dayCount: number | null, rejectedText: string) => void;
};

export function DayCountField({
  value,
  rejectedText = "",
  onChange,
  error,
  ...fieldProps
}: Props): ReactElement {
  const errors = localizeFieldErrors(findRejectedDaysErrors(value, rejectedText), useLanguage());
  const [typedText, setTypedText] = useState("");
  // `value` also changes from outside, through a template or a one-tap choice.
  const valueText = parseDayCount(typedText) === value ? typedText : String(value);

  function changeText(text: string): void {
    const dayCount = parseDayCount(text);
    setTypedText(text);
    onChange(dayCount, dayCount === null ? text : "");
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      enterKeyHint="done"
      value={value === null ? rejectedText : valueText}
      error={errors.rejectedDaysText ?? error}
      onChangeText={changeText}
    />
  );
}
