import { passwordConfirmationSchema, PURGE_DELAY_DAYS } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { requestDeletion } from "../../features/settings/requestDeletion";
import { PasswordField } from "../../forms/CredentialFields";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useAppDispatch } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function DataDeletionScreen({ navigation }: MainScreenProps<"DataDeletion">): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSchemaForm(passwordConfirmationSchema, { password: "" });
  const submission = useFormSubmission(form, async (values) => {
    setIsConfirming(false);
    await dispatch(requestDeletion(values));
  });

  return (
    <Screen header={<ScreenHeader title={t("deletion.title")} />}>
      <Card title={t("deletion.exportTitle")}>
        <AppText variant="secondary">{t("deletion.exportMessage")}</AppText>
        <Button
          variant="tinted"
          icon="download-outline"
          label={t("archive.title")}
          onPress={() => navigation.navigate("Archive")}
        />
      </Card>
      <Card title={t("deletion.outcomeTitle")}>
        <AlertCard
          tone="warning"
          title={t("deletion.deletedTitle", { days: PURGE_DELAY_DAYS })}
          message={t("deletion.deletedMessage")}
        />
        <AlertCard
          tone="primary"
          title={t("deletion.keptTitle")}
          message={t("deletion.keptMessage")}
        />
      </Card>
      <Card>
        <PasswordField control={form.control} name="password" />
        <RequestErrorCard error={submission.error} onRetry={submission.submitForm} />
        <Button
          variant="danger"
          label={t("deletion.submit")}
          isLoading={submission.isSubmitting}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("deletion.sheetTitle")}
          message={t("deletion.sheetMessage")}
          confirmLabel={t("deletion.confirm")}
          onConfirm={submission.submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
