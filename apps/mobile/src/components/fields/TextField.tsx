import { replacePastedCharacters } from "@rubrica/clinical/common";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from "react-native";
import { colors, sizes, typography } from "../../theme";
import type { IconName } from "../primitives/Icon";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { InputBox } from "./InputBox";

export type TextFieldProps = FieldFrameProps &
  TextInputProps & {
    icon?: IconName;
    trailing?: ReactNode;
    /** For an error whose message is shown elsewhere. */
    hasError?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hasError,
  grow,
  icon,
  trailing,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // Past this height the text scrolls inside the field, which keeps the caret above the keyboard.
  const maxHeight = useWindowDimensions().height / 4;
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <InputBox icon={icon} isFocused={isFocused} hasError={hasError ?? Boolean(error)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          // Pasted prose shows at once as it will be stored. A single line may be a password.
          onChangeText={(text) =>
            onChangeText?.(inputProps.multiline ? replacePastedCharacters(text) : text)
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { maxHeight }], style]}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // InputBox draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: 12,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});
