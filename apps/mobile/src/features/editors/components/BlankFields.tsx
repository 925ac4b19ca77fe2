import type { FieldErrors } from "@rubrica/clinical/common";
import {
  getBlankValue,
  setBlankValue,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import type { ComponentProps, ReactElement } from "react";
import { useStableCallback } from "../../../utils/useStableCallback";
import { useStableValue } from "../../../utils/useStableValue";
import { BlankField } from "./BlankField";

type Props = {
  blanks: readonly BlankDefinition[];
  values: Record<string, string>;
  onChange: (values: Record<string, string>) => void;
  /** Read at `blankValues.<name>`. */
  errors: FieldErrors;
  getHint: (blank: BlankDefinition) => string | undefined;
};

type NamedFieldProps = Omit<ComponentProps<typeof BlankField>, "onChange"> & {
  onValueChange: (name: string, value: string) => void;
};

/** A component, so that its field is memoised and skips a keystroke in another. */
function NamedField({ blank, value, hint, error, onValueChange }: NamedFieldProps): ReactElement {
  return (
    <BlankField
      blank={blank}
      value={value}
      hint={hint}
      error={error}
      onChange={(newValue) => onValueChange(blank.name, newValue)}
    />
  );
}

export function BlankFields({ blanks, values, onChange, errors, getHint }: Props): ReactElement {
  const stableBlanks = useStableValue(blanks);
  const changeValue = useStableCallback((name: string, value: string) =>
    onChange(setBlankValue(values, name, value)),
  );
  return (
    <>
      {stableBlanks.map((blank) => (
        <NamedField
          key={blank.name}
          blank={blank}
          hint={getHint(blank)}
          value={getBlankValue(values, blank.name)}
          error={errors[`blankValues.${blank.name}`]}
          onValueChange={changeValue}
        />
      ))}
    </>
  );
}
