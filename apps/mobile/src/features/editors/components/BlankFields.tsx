import type { FieldErrors } from "@rubrica/clinical/common";
import {
  getBlankValue,
  setBlankValue,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { BlankField } from "./BlankField";

type Props = {
  blanks: readonly BlankDefinition[];
  values: Record<string, string>;
  onChange: (values: Record<string, string>) => void;
  /** Read at `blankValues.<name>`. */
  errors: FieldErrors;
  getHint: (blank: BlankDefinition) => string | undefined;
};

export function BlankFields({ blanks, values, onChange, errors, getHint }: Props): ReactElement {
  return (
    <>
      {blanks.map((blank) => (
        <BlankField
          key={blank.name}
          blank={blank}
          hint={getHint(blank)}
          value={getBlankValue(values, blank.name)}
          error={errors[`blankValues.${blank.name}`]}
          onChange={(value) => onChange(setBlankValue(values, blank.name, value))}
        />
      ))}
    </>
  );
}
