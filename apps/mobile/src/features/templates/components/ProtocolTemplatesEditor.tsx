import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { FieldError } from "../../../components/fields/FieldError";
import { ItemControls } from "../../../components/lists/ItemControls";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useTemplates } from "../hooks/useTemplates";
import { TemplatePickerSheet } from "./TemplatePickerSheet";

type Props = { templateIds: string[]; error?: string; onChange: (templateIds: string[]) => void };

export function ProtocolTemplatesEditor({ templateIds, error, onChange }: Props): ReactElement {
  const { ownTemplates, starterTemplates, findTemplates, isComplete, query } = useTemplates();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isComplete) return <LoadStateCard subject="templates" query={query} />;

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
      <StaleDataNotice subject="templates" query={query} />
      {templates.map(({ id, name, body }, index) => (
        <Card key={id} title={name} subtitle={getBodyTypeLabel(body)}>
          <Row wrap>
            <ItemControls
              items={templates}
              index={index}
              itemName={name}
              onChange={changeTemplates}
            />
            {isStarterTemplateId(id) && <Badge tone="warning" label="Wording to review" />}
          </Row>
        </Card>
      ))}
      {availableTemplates.length > 0 && (
        <Button
          variant="tinted"
          icon="add"
          label="Add general document"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <FieldError message={error} />
      {isPickerOpen && (
        <TemplatePickerSheet
          title="Add general document"
          subtitle="A blank that several share is asked once"
          templates={availableTemplates}
          onSelect={(template) => changeTemplates([...templates, template])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
