import { foldText, type LocalizedFieldErrors } from "@rubrica/clinical/common";
import { describeDocument } from "@rubrica/clinical/documents";
import {
  findBlankValueProblem,
  getBlankValue,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import {
  getBlankUses,
  listProtocolBodies,
  listSharedBlanks,
  type Protocol,
} from "@rubrica/clinical/protocols";
import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLanguage } from "../../../i18n/language";
import { BlankFields } from "../../editors/components/BlankFields";
import { useEditedValues } from "../hooks/useEditedValues";
import { StarterNotice } from "./StarterNotice";

type Props = {
  protocol: Protocol;
  templates: TemplateChoice[];
  patientName: string;
  isLoading: boolean;
  error: unknown;
  onSubmit: (blankValues: Record<string, string>) => void;
  onBack: () => void;
};

/** An empty blank has no error, because each draft can still fill it. */
function validateFilledBlanks(
  blanks: BlankDefinition[],
  blankValues: Record<string, string>,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const blank of blanks) {
    const problem = findBlankValueProblem(blank, getBlankValue(blankValues, blank.name));
    if (problem) errors[`blankValues.${blank.name}`] = problem;
  }
  return errors;
}

export function ProtocolBlanksForm({
  protocol,
  templates,
  patientName,
  isLoading,
  error,
  onSubmit,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const blanks = listSharedBlanks(templates);
  const { values, setValues, errors, revealErrors } = useEditedValues<Record<string, string>>(
    {},
    (blankValues) => validateFilledBlanks(blanks, blankValues),
  );
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();
  const blankUses = getBlankUses(templates);
  const drafts = [
    ...listProtocolBodies(protocol).map((body) => describeDocument(body, language)),
    ...templates.map(({ name, body }) => ({
      label: getBodyTypeLabel(body, language),
      summary: name,
    })),
  ];

  function submitValues(): void {
    Keyboard.dismiss();
    const [firstMessage] = Object.values(revealErrors());
    if (firstMessage) scrollToFirstError(firstMessage);
    else onSubmit(values);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={protocol.name} subtitle={patientName} onBack={onBack} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={submitValues} />
          <Button
            label={t("applyProtocol.submit", { count: drafts.length })}
            isLoading={isLoading}
            onPress={submitValues}
          />
        </>
      }
    >
      <View ref={formRef} collapsable={false}>
        <FieldErrorContext value={registerErrorView}>
          <Card title={t("applyProtocol.blanksTitle")} subtitle={t("applyProtocol.blanksHint")}>
            <BlankFields
              blanks={blanks}
              values={values}
              errors={errors}
              getHint={({ name }) => blankUses.get(foldText(name))?.join("\n")}
              onChange={setValues}
            />
          </Card>
        </FieldErrorContext>
      </View>
      <Card title={t("applyProtocol.draftsTitle")}>
        {drafts.map(({ label, summary }, index) => (
          <View key={index}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="secondary">{summary}</AppText>
          </View>
        ))}
      </Card>
      {templates.some(({ id }) => isStarterTemplateId(id)) && <StarterNotice />}
    </Screen>
  );
}
