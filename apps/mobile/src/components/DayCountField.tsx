import { useState, type ReactElement } from "react";
import { TextField, type TextFieldProps } from "./TextField";

const DAY_COUNT_PATTERN = /^\s*(\d{1,6})\s*(d|days?|dias?)?\s*$/i;

/** Reads "3", " 03 ", "3d", "3 days" or "3 dias". Any other text is null. */
function parseDayCount(text: string): number | null {
  const match = DAY_COUNT_PATTERN.exec(text);
  return match && Number(match[1]);
}

type Props = Omit<TextFieldProps, "value" | "onChange"> & {
  value: number | null;
  /** Receives null for unreadable text, so that an earlier number is never issued in its place. */
  onChange: (dayCount: number | null) => void;
};

export function DayCountField({ value, onChange, error, ...fieldProps }: Props): ReactElement {
  const [typedText, setTypedText] = useState("");
  // `value` also changes from outside, through a template or a one-tap choice.
  const text = parseDayCount(typedText) === value ? typedText : String(value ?? "");
  const isUnreadable = value === null && text.trim() !== "";

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      enterKeyHint="done"
      value={text}
      error={isUnreadable ? "Enter a whole number of days, such as 3." : error}
      onChangeText={(newText) => {
        setTypedText(newText);
        onChange(parseDayCount(newText));
      }}
    />
  );
}
