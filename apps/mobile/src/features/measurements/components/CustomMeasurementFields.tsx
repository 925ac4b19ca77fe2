import { namedMeasurementSchema, type Measurement } from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/primitives/Row";
import { FormTextField } from "../../../forms/FormTextField";
import { useSchemaForm } from "../../../forms/useSchemaForm";

type Props = {
  initialName: string;
  onAdd: (measurement: Measurement) => void;
  onCancel: () => void;
};

export function CustomMeasurementFields({ initialName, onAdd, onCancel }: Props): ReactElement {
  const { t } = useTranslation(["measurements", "common"]);
  const { control, handleSubmit } = useSchemaForm(namedMeasurementSchema, {
    code: initialName,
    unit: "",
  });
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t("custom.name")}
        autoFocus={initialName === ""}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t("custom.unit")}
        autoFocus={initialName !== ""}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row>
        <Button
          grow
          compact
          variant="outlined"
          label={t("common:actions.cancel")}
          onPress={onCancel}
        />
        <Button
          grow
          compact
          variant="tinted"
          label={t("common:actions.add")}
          onPress={() => void handleSubmit(onAdd)()}
        />
      </Row>
    </>
  );
}
