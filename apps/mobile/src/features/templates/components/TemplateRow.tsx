import { joinParts } from "@rubrica/clinical/common";
import { describeDocument } from "@rubrica/clinical/documents";
import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";

function describeTemplate({ id, body }: TemplateChoice): string {
  return joinParts([
    getBodyTypeLabel(body),
    body.type !== "other" && describeDocument(body).summary,
    isStarterTemplateId(id) && "Wording to review",
  ]);
}

type Props = { template: TemplateChoice; onPress: () => void; flat?: boolean };

export function TemplateRow({ template, onPress, flat }: Props): ReactElement {
  const choices = useDocumentChoices({ cachedOnly: true });
  const choice = choices.find(
    ({ type, kind }) => type === template.body.type && kind === template.body.kind,
  );
  const tone = isStarterTemplateId(template.id) ? "neutral" : "primary";
  return (
    <ListRow
      flat={flat}
      title={template.name}
      subtitle={describeTemplate(template)}
      leading={choice && <IconTile icon={choice.icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
