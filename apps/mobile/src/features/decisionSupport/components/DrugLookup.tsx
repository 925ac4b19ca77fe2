import { drugLookupSchema } from "@rubrica/clinical/alerts";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/primitives/Card";
import { DrugFactsCard } from "./DrugFactsCard";
import { DrugNameField } from "./DrugNameField";
import { DrugRuleCards } from "./DrugRuleCards";

export function DrugLookup(): ReactElement {
  const [text, setText] = useState("");
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  // One drug's results never show under another name.
  const lookup = submittedText === text ? drugLookupSchema.safeParse({ name: text }) : null;

  function submitText(name: string): void {
    Keyboard.dismiss();
    setSubmittedText(name);
  }

  return (
    <>
      <Card>
        <DrugNameField
          label="Drug name"
          icon="search"
          placeholder="Ingredient or brand"
          enterKeyHint="search"
          value={text}
          error={lookup?.error?.issues[0]?.message}
          onChangeText={setText}
          onSelectSuggestion={submitText}
          onSubmitEditing={() => submitText(text)}
        />
        <Button label="Look up" onPress={() => submitText(text)} />
      </Card>
      {lookup?.success && (
        <>
          <DrugFactsCard drugName={lookup.data.name} />
          <DrugRuleCards drugName={lookup.data.name} />
        </>
      )}
    </>
  );
}
