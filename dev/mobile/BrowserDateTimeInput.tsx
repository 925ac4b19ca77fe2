import type { CSSProperties, ReactElement } from "react";
import type { DateTimeInputProps } from "../../apps/mobile/src/services/deviceServices";
import { colors, sizes, typography } from "../../apps/mobile/src/theme";

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.button,
  padding: 0,
  border: 0,
  outline: 0,
  background: "none",
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
