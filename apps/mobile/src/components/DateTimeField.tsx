import type { ReactElement } from "react";
import { useDeviceServices, type DateTimeInputProps } from "../services/deviceServices";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

type Props = FieldFrameProps & DateTimeInputProps & { clearable?: boolean };

export function DateTimeField({
  mode,
  value,
  onChange,
  clearable,
  ...frameProps
}: Props): ReactElement {
  const { DateTimeInput } = useDeviceServices();
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={Boolean(error)}>
        <DateTimeInput label={label} mode={mode} value={value} onChange={onChange} />
        {clearable && value !== null && (
          <IconButton
            icon="close"
            tone="neutral"
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}
