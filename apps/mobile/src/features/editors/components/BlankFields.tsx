import type { FieldErrors } from "@rubrica/clinical/common";
import { isToothBlankName, splitTeeth } from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ToothChartSheet } from "../../../components/clinical/ToothChartSheet";
import { TextField } from "../../../components/fields/TextField";

type Props = {
  names: readonly string[];
  values: Record<string, string>;
  onChange: (values: Record<string, string>) => void;
  /** Read at `blankValues.<name>`. */
  errors?: FieldErrors;
  getHint?: (name: string) => string | undefined;
};

/** One field for each named blank. A blank named Tooth also opens the chart. */
export function BlankFields({
  names,
  values,
  onChange,
  errors = {},
  getHint,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const [chartBlankName, setChartBlankName] = useState<string | null>(null);
  // A Map, because a blank may be named like an object property, such as "constructor".
  const valuesByName = new Map(Object.entries(values));

  return (
    <>
      {names.map((name) => (
        <TextField
          key={name}
          label={name}
          hint={getHint?.(name)}
          value={valuesByName.get(name) ?? ""}
          onChangeText={(text) => onChange({ ...values, [name]: text })}
          error={errors[`blankValues.${name}`]}
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="done"
          trailing={
            isToothBlankName(name) && (
              <Button
                compact
                variant="tinted"
                label={t("blanks.chart")}
                onPress={() => setChartBlankName(name)}
              />
            )
          }
        />
      ))}
      {chartBlankName !== null && (
        <ToothChartSheet
          teeth={splitTeeth(valuesByName.get(chartBlankName) ?? "")}
          onChange={(teeth) => onChange({ ...values, [chartBlankName]: teeth.join(", ") })}
          onClose={() => setChartBlankName(null)}
        />
      )}
    </>
  );
}
