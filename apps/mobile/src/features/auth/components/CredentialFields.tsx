import { MIN_PASSWORD_LENGTH, PIN_LENGTH } from "@rubrica/clinical/accounts";
import { useState, type ComponentProps, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormTextField } from "../../../components/FormTextField";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { spacing, typography } from "../../../theme";

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <Touchable
          role="button"
          label={isRevealed ? "Hide password" : "Show password"}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        >
          <Icon name={isRevealed ? "eye-off-outline" : "eye-outline"} />
        </Touchable>
      }
      {...props}
    />
  );
}

export function EmailCodeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      autoFocus
      icon="mail-open-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.digits}
      {...props}
    />
  );
}

export function PinField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      secureTextEntry
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH}
      style={styles.digits}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { alignItems: "center", justifyContent: "center" },
  digits: {
    fontFamily: typography.screenTitle.fontFamily,
    fontSize: typography.screenTitle.fontSize,
    letterSpacing: spacing.xs,
  },
});
