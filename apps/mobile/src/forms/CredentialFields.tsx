import { MIN_PASSWORD_LENGTH, PIN_LENGTH } from "@rubrica/clinical/accounts";
import { useState, type ComponentProps, type ReactElement } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../components/primitives/Icon";
import { Touchable } from "../components/primitives/Touchable";
import { spacing, typography } from "../theme";
import { FormTextField } from "./FormTextField";

type FieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

/** `label` defaults to the credential's name. */
type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, "label"> & {
  label?: string;
};

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("credentials.email")}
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
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={t("credentials.password")}
      icon="lock-closed-outline"
      enterKeyHint="done"
      hint={isNew ? t("credentials.passwordHint", { length: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <Touchable
          role="button"
          label={isRevealed ? t("credentials.hidePassword") : t("credentials.showPassword")}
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

type EmailAndPassword = { email: string; password: string };

type EmailAndPasswordProps = {
  form: UseFormReturn<EmailAndPassword, unknown, EmailAndPassword>;
  emailProps?: { label?: string; hint?: string; autoFocus?: boolean };
  isNewPassword?: boolean;
  onSubmit: () => void;
};

export function EmailAndPasswordFields({
  form: { control, setFocus },
  emailProps,
  isNewPassword,
  onSubmit,
}: EmailAndPasswordProps): ReactElement {
  return (
    <>
      <EmailField
        {...emailProps}
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        isNew={isNewPassword}
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function EmailCodeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      autoFocus
      label={t("credentials.code")}
      icon="mail-open-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.digits}
      {...props}
    />
  );
}

export function PinField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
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
