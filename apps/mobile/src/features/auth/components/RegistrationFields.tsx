import type { registrationSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { Controller, useFormContext } from "react-hook-form";
import type { z } from "zod";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { Row } from "../../../components/primitives/Row";
import { FormTextField } from "../../../forms/FormTextField";

const PROFESSION_OPTIONS = [
  { value: "doctor", label: "Doctor" },
  { value: "dentist", label: "Dentist" },
];

/** Requires a FormProvider whose values include those of `registrationSchema`. */
export function RegistrationFields(): ReactElement {
  const { control, setFocus } = useFormContext<z.input<typeof registrationSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("councilNumber")}
      />
      <Controller
        control={control}
        name="profession"
        render={({ field, fieldState }) => (
          <ChoiceChips
            label="Profession"
            options={PROFESSION_OPTIONS}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Row alignTop>
        <FormTextField
          grow
          control={control}
          name="councilNumber"
          label="Council number"
          hint="CRM or CRO"
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("councilState")}
        />
        <FormTextField
          grow
          control={control}
          name="councilState"
          label="Council state"
          hint="Such as SP"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("specialty")}
        />
      </Row>
      <FormTextField
        control={control}
        name="specialty"
        label="Specialty (optional)"
        icon="medkit-outline"
        enterKeyHint="done"
      />
    </>
  );
}
