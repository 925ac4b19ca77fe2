import type { DocumentBody } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";

type Props = {
  onSelect: (choice: Pick<DocumentBody, "type" | "kind">) => void;
  onClose: () => void;
};

export function TemplateTypeSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const choices = useDocumentChoices({ cachedOnly: true });
  return (
    <Sheet title={t("template.newTitle")} subtitle={t("template.typeHint")} onClose={onClose}>
      <View>
        {choices.map(({ type, kind, label, icon }) => (
          <ListRow
            flat
            key={kind ?? type}
            title={label}
            leading={<IconTile icon={icon} />}
            onPress={() => onSelect({ type, kind })}
          />
        ))}
      </View>
    </Sheet>
  );
}
