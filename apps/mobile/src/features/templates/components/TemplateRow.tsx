import { joinParts } from "@rubrica/clinical/common";
import { describeDocument } from "@rubrica/clinical/documents";
import {
  getBodyTypeLabel,
  isStarterTemplateId,
  type Template,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useLanguage } from "../../../i18n/language";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";

type Props = { template: Template | TemplateChoice; onPress: () => void; flat?: boolean };

export function TemplateRow({ template, onPress, flat }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const choices = useDocumentChoices({ cachedOnly: true });
  const { id, name, body } = template;
  const choice = choices.find(({ type, kind }) => type === body.type && kind === body.kind);
  const isStarter = isStarterTemplateId(id);
  const tone = isStarter ? "neutral" : "primary";
  const subtitle = joinParts([
    getBodyTypeLabel(body, language),
    body.type !== "other" && describeDocument(body, language).summary,
    isStarter && t("starter.badge"),
    "isPinned" in template && template.isPinned && t("template.pinned"),
  ]);
  return (
    <ListRow
      flat={flat}
      title={name}
      subtitle={subtitle}
      leading={choice && <IconTile icon={choice.icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
