import { unguessablePinSchema } from "@rubrica/clinical/accounts";
import { defineSchemaMessage } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { PinField } from "../../../forms/CredentialFields";

/** Each PIN form adds its own fields with `safeExtend`, which keeps the refinement. */
export const newPinSchema = z
  .object({ pin: unguessablePinSchema, repeatedPin: z.string() })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
    path: ["repeatedPin"],
    error: defineSchemaMessage({
      en: "The two PINs are different.",
      "pt-BR": "Os dois PINs são diferentes.",
    }),
  });

/** Requires a FormProvider whose values include those of `newPinSchema`. */
export function NewPinFields(): ReactElement {
  const { t } = useTranslation("signing");
  const { control, setFocus } = useFormContext<z.input<typeof newPinSchema>>();
  return (
    <>
      <PinField
        control={control}
        name="pin"
        label={t("newPin.label")}
        hint={t("newPin.hint")}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("repeatedPin")}
      />
      <PinField
        control={control}
        name="repeatedPin"
        label={t("newPin.repeatLabel")}
        enterKeyHint="done"
      />
    </>
  );
}
