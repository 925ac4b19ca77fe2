import { createOptionalPhoneSchema, registrationSchema } from "@rubrica/clinical/accounts";
import { formatPhone } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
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
  const { submission, confirmationSheet } = useProfileFormSubmission(form, "Profile saved.");

  return (
    <Screen
      header={<ScreenHeader title="Profile" />}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <FormProvider {...form}>
        <Card>
          <RegistrationFields />
          <FormTextField
            control={form.control}
            name="phone"
            label="Phone (optional)"
            hint="Patients and colleagues see it on your documents."
            icon="call-outline"
            inputMode="tel"
            autoComplete="tel"
            enterKeyHint="done"
          />
        </Card>
      </FormProvider>
      <AppText variant="secondary">
        Changes apply to new documents. Issued ones stay as they were signed.
      </AppText>
      {confirmationSheet}
    </Screen>
  );
}
