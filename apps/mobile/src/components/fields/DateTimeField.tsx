import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceServices, type DateTimeInputProps } from "../../services/deviceServices";
import { IconButton } from "../buttons/IconButton";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { InputBox } from "./InputBox";

type Props = FieldFrameProps & DateTimeInputProps & { clearable?: boolean };

export function DateTimeField({
  mode,
  value,
  onChange,
  clearable,
  ...frameProps
}: Props): ReactElement {
  const { t } = useTranslation();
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
            label={t("fields.clear", { label })}
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}
