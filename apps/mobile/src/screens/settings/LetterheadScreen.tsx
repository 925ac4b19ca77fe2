import { letterheadSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { LetterheadPreview } from "../../features/settings/components/LetterheadPreview";
import { ProfileImageField } from "../../features/settings/components/ProfileImageField";
import { useProfileFormSubmission } from "../../features/settings/hooks/useProfileFormSubmission";
import { FormTextField } from "../../forms/FormTextField";
import { SubmitButton } from "../../forms/SubmitButton";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useProfessional } from "../../store/hooks";

export function LetterheadScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const professional = useProfessional();
  const form = useSchemaForm(letterheadSchema, {
    letterheadName: professional.letterheadName ?? "",
    letterheadLine: professional.letterheadLine ?? "",
  });
  const [letterheadName, letterheadLine] = useWatch({
    control: form.control,
    name: ["letterheadName", "letterheadLine"],
  });
  const { submission, confirmationSheet } = useProfileFormSubmission(form, t("letterhead.saved"));

  return (
    <Screen
      header={<ScreenHeader title={t("letterhead.title")} />}
      footer={<SubmitButton label={t("common:actions.save")} submission={submission} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="letterheadName"
          label={t("letterhead.clinicName")}
          icon="business-outline"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("letterheadLine")}
        />
        <FormTextField
          control={form.control}
          name="letterheadLine"
          label={t("letterhead.address")}
          icon="location-outline"
          autoComplete="street-address"
          enterKeyHint="done"
        />
        <ProfileImageField kind="logo" url={professional.logoUrl} />
        <ProfileImageField kind="signature" url={professional.signatureImageUrl} />
      </Card>
      <AppText variant="overline" role="heading">
        {t("letterhead.preview")}
      </AppText>
      <LetterheadPreview letterheadName={letterheadName} letterheadLine={letterheadLine} />
      {confirmationSheet}
    </Screen>
  );
}
