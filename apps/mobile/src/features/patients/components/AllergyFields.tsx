import { addTypedAllergies, type AllergyRecord } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { IconButton } from "../../../components/buttons/IconButton";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { FormTextField } from "../../../forms/FormTextField";
import type { PatientFormHandle } from "../hooks/usePatientForm";

type Props = { form: PatientFormHandle };

export function AllergyFields({ form }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const { control, setValue, getValues, trigger } = form;
  const { errors } = useFormState({ control, name: "allergies" });
  const [allergies, noKnownAllergies] = useWatch({
    control,
    name: ["allergies", "noKnownAllergies"],
  });

  function setRecord(record: AllergyRecord): void {
    setValue("allergies", record.allergies, { shouldDirty: true, shouldValidate: true });
    setValue("noKnownAllergies", record.noKnownAllergies, { shouldDirty: true });
  }

  async function addTypedAllergy(): Promise<void> {
    if (!(await trigger("typedAllergy"))) return;
    setRecord(addTypedAllergies(getValues(), getValues("typedAllergy")));
    setValue("typedAllergy", "", { shouldDirty: true });
  }

  function removeAllergy(tag: string): void {
    setRecord({ allergies: allergies.filter((other) => other !== tag), noKnownAllergies: false });
  }

  return (
    <Card title={t("common:allergies")}>
      {allergies.length > 0 && (
        <Row wrap>
          {allergies.map((tag) => (
            <Chip
              key={tag}
              icon="close"
              label={tag}
              accessibleName={t("common:itemControls.remove", { itemName: tag })}
              onPress={() => removeAllergy(tag)}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={control}
        name="typedAllergy"
        label={t("allergyFields.label")}
        placeholder={t("allergyFields.placeholder")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedAllergy}
        trailing={
          <IconButton icon="add" label={t("allergyFields.add")} onPress={addTypedAllergy} />
        }
      />
      <FieldError message={errors.allergies?.message} />
      {allergies.length === 0 && (
        <Checkbox
          label={t("allergyFields.noneKnown")}
          hint={t("allergyFields.noneKnownHint")}
          isChecked={noKnownAllergies}
          onChange={(isChecked) => setRecord({ allergies, noKnownAllergies: isChecked })}
        />
      )}
    </Card>
  );
}
