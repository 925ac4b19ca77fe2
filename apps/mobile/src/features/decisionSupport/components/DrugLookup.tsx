import { drugLookupSchema } from "@rubrica/clinical/alerts";
import { getSchemaMessage } from "@rubrica/clinical/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { DrugFactsCard } from "./DrugFactsCard";
import { DrugNameField } from "./DrugNameField";
import { DrugRuleCards } from "./DrugRuleCards";

export function DrugLookup(): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const language = useLanguage();
  const [text, setText] = useState("");
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  // One drug's results never show under another name.
  const lookup = submittedText === text ? drugLookupSchema.safeParse({ name: text }) : null;
  const issue = lookup?.error?.issues[0];

  function submitText(name: string): void {
    Keyboard.dismiss();
    setSubmittedText(name);
  }

  return (
    <>
      <Card>
        <DrugNameField
          label={t("lookup.name")}
          icon="search"
          placeholder={t("lookup.placeholder")}
          enterKeyHint="search"
          value={text}
          error={issue && getSchemaMessage(issue)[language]}
          onChangeText={setText}
          onSelectSuggestion={submitText}
          onSubmitEditing={() => submitText(text)}
        />
        <Button label={t("lookup.submit")} onPress={() => submitText(text)} />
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
