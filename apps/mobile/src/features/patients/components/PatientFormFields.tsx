import { formatAge } from "@rubrica/clinical/common";
import { getAgeDate, sexSchema, type OptionalDeathDate } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Controller, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Card } from "../../../components/primitives/Card";
import { FormTextField } from "../../../forms/FormTextField";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import type { PatientFormHandle } from "../hooks/usePatientForm";
import { AllergyFields } from "./AllergyFields";

// Autofill would offer the professional's own name and contacts.
const NO_AUTOFILL = { autoComplete: "off", autoCorrect: false } as const;

type Props = { form: PatientFormHandle } & OptionalDeathDate;

export function PatientFormFields({ form, deathDate }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const language = useLanguage();
  const { control, setFocus } = form;
  const { defaultValues, dirtyFields } = useFormState({ control });
  // Read here, because the form changes `dirtyFields` in place.
  const isEdited = { email: dirtyFields.email, phone: dirtyFields.phone };
  const ageDate = getAgeDate({ deathDate }, useToday());
  const sexOptions = sexSchema.options.map((value) => ({ value, label: t(`common:sex.${value}`) }));

  function getContactHint(contact: "email" | "phone"): string | undefined {
    const isCorrected = Boolean(defaultValues?.[contact]) && isEdited[contact];
    return isCorrected ? t("form.contactChanged") : undefined;
  }

  return (
    <>
      <Card title={t("form.identity")}>
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="name"
          label={t("form.name")}
          icon="person-outline"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="socialName"
          label={t("form.socialName")}
          icon="person-circle-outline"
          hint={t("form.socialNameHint")}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t("form.birthDate")}
              value={field.value ?? null}
              hint={
                field.value && field.value <= ageDate
                  ? formatAge(field.value, ageDate, language)
                  : undefined
              }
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
              label={t("form.sex")}
              options={sexOptions}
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
          label={t("form.taxId")}
          icon="card-outline"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("typedAllergy")}
        />
      </Card>
      <AllergyFields form={form} />
      <Card title={t("form.contacts")} subtitle={t("form.contactsHint")}>
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="email"
          label={t("form.email")}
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
          label={t("form.phone")}
          icon="call-outline"
          placeholder={t("form.phonePlaceholder")}
          hint={getContactHint("phone")}
          inputMode="tel"
          enterKeyHint="done"
        />
      </Card>
      <Card title={t("form.guardian")} subtitle={t("form.guardianHint")}>
        <FormTextField
          {...NO_AUTOFILL}
          control={control}
          name="guardianName"
          label={t("form.guardianName")}
          icon="people-outline"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("guardianRelationship")}
        />
        <FormTextField
          control={control}
          name="guardianRelationship"
          label={t("form.guardianRelationship")}
          placeholder={t("form.guardianRelationshipPlaceholder")}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t("form.notes")}
          hint={t("form.notesHint")}
        />
      </Card>
    </>
  );
}
