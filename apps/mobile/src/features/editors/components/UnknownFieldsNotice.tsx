import { joinParts } from "@rubrica/clinical/common";
import { readText, type FieldValues } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { FieldError } from "../../../components/fields/FieldError";

type Props = {
  fields: FieldValues;
  unknownKeys: string[];
  onChange: (fields: FieldValues) => void;
};

/** Offers to remove the values that the form has no field for. */
export function UnknownFieldsNotice({ fields, unknownKeys, onChange }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const lines = unknownKeys.map((key) => joinParts([key, readText(fields[key])], ": "));
  const knownEntries = Object.entries(fields).filter(([key]) => !unknownKeys.includes(key));
  return (
    <>
      <AlertCard tone="warning" title={t("unknownFields.title")} message={lines.join("\n")}>
        <Button
          compact
          variant="outlined"
          label={t("unknownFields.remove")}
          onPress={() => onChange(Object.fromEntries(knownEntries))}
        />
      </AlertCard>
      <FieldError message={t("unknownFields.error")} />
    </>
  );
}
