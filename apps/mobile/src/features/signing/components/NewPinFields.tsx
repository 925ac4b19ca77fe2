import { unguessablePinSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { z } from "zod";
import { PinField } from "../../../forms/CredentialFields";

/** Each PIN form adds its own fields with `safeExtend`, which keeps the refinement. */
export const newPinSchema = z
  .object({ pin: unguessablePinSchema, repeatedPin: z.string() })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
    path: ["repeatedPin"],
    error: "The two PINs are different.",
  });

/** Requires a FormProvider whose values include those of `newPinSchema`. */
export function NewPinFields(): ReactElement {
  const { control, setFocus } = useFormContext<z.input<typeof newPinSchema>>();
  return (
    <>
      <PinField
        control={control}
        name="pin"
        label="New PIN"
        hint="6 digits that only you know."
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("repeatedPin")}
      />
      <PinField control={control} name="repeatedPin" label="Repeat the PIN" enterKeyHint="done" />
    </>
  );
}
