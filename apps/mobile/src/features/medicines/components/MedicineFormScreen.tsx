import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isUsedIdError } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlreadySavedCard } from "../../../components/feedback/AlreadySavedCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import type { ReplaceableSubmit } from "../../../forms/useReplaceableSubmit";
import { spacing } from "../../../theme";

type Props = {
  header: ReactElement;
  formState: { errors: Record<string, { message?: string } | undefined>; submitCount: number };
  submission: ReplaceableSubmit;
  submitButton: ReactNode;
  children: ReactNode;
};

/** Scrolls to the first field error, and shows any other failure above `submitButton`. */
export function MedicineFormScreen({
  header,
  formState: { errors, submitCount },
  submission: { error, submitForm, replaceStoredRecord },
  submitButton,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  const showFirstError = useEffectEvent(() => {
    const [firstError] = Object.values(errors);
    if (firstError?.message) scrollToFirstError(firstError.message);
  });
  useEffect(() => showFirstError(), [submitCount]);

  const footer = isUsedIdError(error) ? (
    <AlreadySavedCard error={error}>
      <Button label={t("form.replace")} onPress={replaceStoredRecord} />
    </AlreadySavedCard>
  ) : (
    <>
      <RequestErrorCard error={error} onRetry={submitForm} />
      {submitButton}
    </>
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={footer}>
      <View ref={formRef} collapsable={false} style={styles.form}>
        <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
