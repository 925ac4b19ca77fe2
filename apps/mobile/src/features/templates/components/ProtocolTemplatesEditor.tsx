import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { FieldError } from "../../../components/fields/FieldError";
import { ItemControls } from "../../../components/lists/ItemControls";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useTemplates } from "../hooks/useTemplates";
import { TemplatePickerSheet } from "./TemplatePickerSheet";

type Props = { templateIds: string[]; error?: string; onChange: (templateIds: string[]) => void };

export function ProtocolTemplatesEditor({ templateIds, error, onChange }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const { ownTemplates, starterTemplates, findTemplates, isComplete, query } = useTemplates();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isComplete) return <LoadStateCard subject={t("subjects.templates")} query={query} />;

  const templates = findTemplates(templateIds);
  const availableTemplates = [...ownTemplates, ...starterTemplates].filter(
    ({ id, body }) => body.type === "other" && !templateIds.includes(id),
  );

  function changeTemplates(changedTemplates: TemplateChoice[]): void {
    setIsPickerOpen(false);
    onChange(changedTemplates.map((template) => template.id));
  }

  return (
    <>
      <StaleDataNotice subject={t("subjects.templates")} query={query} />
      {templates.map(({ id, name, body }, index) => (
        <Card key={id} title={name} subtitle={getBodyTypeLabel(body, language)}>
          <Row wrap>
            <ItemControls
              items={templates}
              index={index}
              itemName={name}
              onChange={changeTemplates}
            />
            {isStarterTemplateId(id) && <Badge tone="warning" label={t("starter.badge")} />}
          </Row>
        </Card>
      ))}
      {availableTemplates.length > 0 && (
        <Button
          variant="tinted"
          icon="add"
          label={t("protocolTemplates.add")}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <FieldError message={error} />
      {isPickerOpen && (
        <TemplatePickerSheet
          title={t("protocolTemplates.add")}
          subtitle={t("protocolTemplates.pickerHint")}
          templates={availableTemplates}
          onSelect={(template) => changeTemplates([...templates, template])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
