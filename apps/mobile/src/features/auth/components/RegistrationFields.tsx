import { professionSchema, type registrationSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { Row } from "../../../components/primitives/Row";
import { FormTextField } from "../../../forms/FormTextField";

/** Requires a FormProvider whose values include those of `registrationSchema`. */
export function RegistrationFields(): ReactElement {
  const { t } = useTranslation("auth");
  const { control, setFocus } = useFormContext<z.input<typeof registrationSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("registration.name")}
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
            label={t("registration.profession")}
            options={professionSchema.options.map((value) => ({
              value,
              label: t(`registration.${value}`),
            }))}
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
          label={t("registration.councilNumber")}
          hint={t("registration.councilNumberHint")}
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("councilState")}
        />
        <FormTextField
          grow
          control={control}
          name="councilState"
          label={t("registration.councilState")}
          hint={t("registration.councilStateHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("specialty")}
        />
      </Row>
      <FormTextField
        control={control}
        name="specialty"
        label={t("registration.specialty")}
        icon="medkit-outline"
        enterKeyHint="done"
      />
    </>
  );
}
