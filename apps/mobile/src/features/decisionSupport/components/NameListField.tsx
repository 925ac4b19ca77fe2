import { drugLookupSchema } from "@rubrica/clinical/alerts";
import { getSchemaMessage } from "@rubrica/clinical/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { IconButton } from "../../../components/buttons/IconButton";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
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
  const { t } = useTranslation();
  const language = useLanguage();
  const { names, pendingText } = value;
  const [error, setError] = useState<string>();

  function addName(text: string): void {
    const result = drugLookupSchema.safeParse({ name: text });
    const issue = result.error?.issues[0];
    setError(issue && getSchemaMessage(issue)[language]);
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
              accessibleName={t("itemControls.remove", { itemName: name })}
              onPress={() => removeName(name)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
