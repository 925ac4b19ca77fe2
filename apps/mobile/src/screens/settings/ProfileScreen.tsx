import { createOptionalPhoneSchema, registrationSchema } from "@rubrica/clinical/accounts";
import { formatPhone } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { RegistrationFields } from "../../features/auth/components/RegistrationFields";
import { useProfileFormSubmission } from "../../features/settings/hooks/useProfileFormSubmission";
import { FormTextField } from "../../forms/FormTextField";
import { SubmitButton } from "../../forms/SubmitButton";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useProfessional } from "../../store/hooks";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { name, profession, councilNumber, councilState, specialty, phone, phoneRegion } =
    useProfessional();
  const form = useSchemaForm(
    registrationSchema.extend({ phone: createOptionalPhoneSchema(phoneRegion) }),
    {
      name,
      profession,
      councilNumber,
      councilState,
      specialty: specialty ?? "",
      phone: phone ? formatPhone(phone) : "",
    },
  );
  const { submission, confirmationSheet } = useProfileFormSubmission(form, t("profile.saved"));

  return (
    <Screen
      header={<ScreenHeader title={t("profile.title")} />}
      footer={<SubmitButton label={t("common:actions.save")} submission={submission} />}
    >
      <FormProvider {...form}>
        <Card>
          <RegistrationFields />
          <FormTextField
            control={form.control}
            name="phone"
            label={t("profile.phone")}
            hint={t("profile.phoneHint")}
            icon="call-outline"
            inputMode="tel"
            autoComplete="tel"
            enterKeyHint="done"
          />
        </Card>
      </FormProvider>
      <AppText variant="secondary">{t("profile.note")}</AppText>
      {confirmationSheet}
    </Screen>
  );
}
