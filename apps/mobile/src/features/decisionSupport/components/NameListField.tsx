import { drugLookupSchema } from "@rubrica/clinical/alerts";
import { useState, type ReactElement } from "react";
import { Chip } from "../../../components/buttons/Chip";
import { IconButton } from "../../../components/buttons/IconButton";
import { Row } from "../../../components/primitives/Row";
import { DrugNameField } from "./DrugNameField";

/** `pendingText` is typed but not yet added to `names`. */
export type NameList = { names: string[]; pendingText: string };

type Props = {
  label: string;
  addLabel: string;
  value: NameList;
  onChange: (value: NameList) => void;
};

export function NameListField({ label, addLabel, value, onChange }: Props): ReactElement {
  const { names, pendingText } = value;
  const [error, setError] = useState<string>();

  function addName(text: string): void {
    const result = drugLookupSchema.safeParse({ name: text });
    setError(result.error?.issues[0]?.message);
    if (result.success)
      onChange({ names: [...new Set([...names, result.data.name])], pendingText: "" });
  }

  function changeText(text: string): void {
    setError(undefined);
    onChange({ names, pendingText: text });
  }

  function removeName(removedName: string): void {
    onChange({ names: names.filter((name) => name !== removedName), pendingText });
  }

  return (
    <>
      <DrugNameField
        label={label}
        enterKeyHint="next"
        submitBehavior="submit"
        value={pendingText}
        error={error}
        onChangeText={changeText}
        onSelectSuggestion={addName}
        onSubmitEditing={() => addName(pendingText)}
        trailing={<IconButton icon="add" label={addLabel} onPress={() => addName(pendingText)} />}
      />
      {names.length > 0 && (
        <Row wrap>
          {names.map((name) => (
            <Chip
              key={name}
              isSelected
              icon="close"
              label={name}
              accessibleName={`Remove ${name}`}
              onPress={() => removeName(name)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
