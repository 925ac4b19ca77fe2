import { createOptionalPhoneSchema, registrationSchema } from "@rubrica/clinical/accounts";
import { formatPhone } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FormTextField } from "../../components/FormTextField";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { RegistrationFields } from "../../features/auth/components/RegistrationFields";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useProfileFormSubmission } from "../../features/settings/hooks/useProfileFormSubmission";
import { useProfessional } from "../../store/hooks";

export function ProfileScreen(): ReactElement {
  const { name, profession, councilNumber, councilState, specialty, phone, phoneRegion } =
    useProfessional();
  const form = useForm({
    resolver: createFormResolver(
      registrationSchema.extend({ phone: createOptionalPhoneSchema(phoneRegion) }),
    ),
    defaultValues: {
      name,
      profession,
      councilNumber,
      councilState,
      specialty: specialty ?? "",
      phone: phone ? formatPhone(phone) : "",
    },
  });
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
