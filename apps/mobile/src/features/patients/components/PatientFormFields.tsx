import { formatAge } from "@rubrica/clinical/common";
import { sexSchema } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Controller, useFormState } from "react-hook-form";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Card } from "../../../components/primitives/Card";
import { FormTextField } from "../../../forms/FormTextField";
import { useToday } from "../../../store/hooks";
import type { PatientFormHandle } from "../hooks/usePatientForm";
import { SEX_LABELS } from "../patientLabels";
import { AllergyFields } from "./AllergyFields";

const SEX_OPTIONS = sexSchema.options.map((value) => ({ value, label: SEX_LABELS[value] }));

// Autofill would offer the professional's own name and contacts.
const NO_AUTOFILL = { autoComplete: "off", autoCorrect: false } as const;

type Props = { form: PatientFormHandle };

export function PatientFormFields({ form }: Props): ReactElement {
  const { control, setFocus } = form;
  const { defaultValues, dirtyFields } = useFormState({ control });
  // Read here, because the form changes `dirtyFields` in place.
  const isEdited = { email: dirtyFields.email, phone: dirtyFields.phone };
  const today = useToday();

  function getContactHint(contact: "email" | "phone"): string | undefined {
    const isCorrected = Boolean(defaultValues?.[contact]) && isEdited[contact];
    return isCorrected ? "Links sent to the old contact will stop working." : undefined;
  }

  return (
    <>
      <Card title="Identity">
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="name"
          label="Full name"
          icon="person-outline"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label="Birth date"
              value={field.value ?? null}
              hint={field.value && field.value <= today ? formatAge(field.value, today) : undefined}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="sex"
          render={({ field, fieldState }) => (
            <ChoiceChips
              label="Sex"
              options={SEX_OPTIONS}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="taxId"
          label="Tax ID (optional)"
          icon="card-outline"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("typedAllergy")}
        />
      </Card>
      <AllergyFields form={form} />
      <Card title="Contacts" subtitle="Optional. Documents are sent to these.">
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="email"
          label="E-mail"
          icon="mail-outline"
          hint={getContactHint("email")}
          autoCapitalize="none"
          inputMode="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("phone")}
        />
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="phone"
          label="Phone"
          icon="call-outline"
          placeholder="With the area code"
          hint={getContactHint("phone")}
          inputMode="tel"
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label="Notes (optional)"
          hint="Shown on the patient's summary, such as chronic conditions."
        />
      </Card>
    </>
  );
}
