import { foldText } from "@rubrica/clinical/common";
import { describeDocument } from "@rubrica/clinical/documents";
import {
  getBlankUses,
  listProtocolBodies,
  listSharedBlankNames,
  type Protocol,
} from "@rubrica/clinical/protocols";
import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { BlankFields } from "../../editors/components/BlankFields";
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
  const [blankValues, setBlankValues] = useState<Record<string, string>>({});
  const blankUses = getBlankUses(templates);
  const drafts = [
    ...listProtocolBodies(protocol).map((body) => describeDocument(body, language)),
    ...templates.map(({ name, body }) => ({
      label: getBodyTypeLabel(body, language),
      summary: name,
    })),
  ];

  return (
    <Screen
      header={<ScreenHeader title={protocol.name} subtitle={patientName} onBack={onBack} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={() => onSubmit(blankValues)} />
          <Button
            label={t("applyProtocol.submit", { count: drafts.length })}
            isLoading={isLoading}
            onPress={() => onSubmit(blankValues)}
          />
        </>
      }
    >
      <Card title={t("applyProtocol.blanksTitle")} subtitle={t("applyProtocol.blanksHint")}>
        <BlankFields
          names={listSharedBlankNames(templates)}
          values={blankValues}
          getHint={(name) => blankUses.get(foldText(name))?.join("\n")}
          onChange={setBlankValues}
        />
      </Card>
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
