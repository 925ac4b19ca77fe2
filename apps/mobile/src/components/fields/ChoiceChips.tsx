import type { ReactElement } from "react";
import { Chip } from "../buttons/Chip";
import { Row } from "../primitives/Row";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

export type ChoiceOption<Value> = { value: Value; label: string };

type Props<Value> = FieldFrameProps & {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: Props<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap role="radiogroup" aria-label={frameProps.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
