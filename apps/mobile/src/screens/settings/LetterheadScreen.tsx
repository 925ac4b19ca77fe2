import { letterheadSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { LetterheadPreview } from "../../features/settings/components/LetterheadPreview";
import { ProfileImageField } from "../../features/settings/components/ProfileImageField";
import { useProfileFormSubmission } from "../../features/settings/hooks/useProfileFormSubmission";
import { useProfessional } from "../../store/hooks";

export function LetterheadScreen(): ReactElement {
  const professional = useProfessional();
  const form = useForm({
    resolver: createFormResolver(letterheadSchema),
    defaultValues: {
      letterheadName: professional.letterheadName ?? "",
      letterheadLine: professional.letterheadLine ?? "",
    },
  });
  const [letterheadName, letterheadLine] = useWatch({
    control: form.control,
    name: ["letterheadName", "letterheadLine"],
  });
  const { submission, confirmationSheet } = useProfileFormSubmission(form, "Letterhead saved.");

  return (
    <Screen
      header={<ScreenHeader title="Letterhead and signature" />}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="letterheadName"
          label="Clinic name"
          icon="business-outline"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("letterheadLine")}
        />
        <FormTextField
          control={form.control}
          name="letterheadLine"
          label="Address line"
          icon="location-outline"
          autoComplete="street-address"
          enterKeyHint="done"
        />
        <ProfileImageField
          kind="logo"
          label="Logo"
          hint="A transparent PNG prints best."
          url={professional.logoUrl}
        />
        <ProfileImageField
          kind="signature"
          label="Signature"
          hint="A close photo of dark ink on white paper."
          url={professional.signatureImageUrl}
        />
      </Card>
      <AppText variant="overline" role="heading">
        Preview
      </AppText>
      <LetterheadPreview letterheadName={letterheadName} letterheadLine={letterheadLine} />
      {confirmationSheet}
    </Screen>
  );
}
