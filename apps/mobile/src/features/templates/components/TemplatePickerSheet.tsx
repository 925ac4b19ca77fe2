import type { TemplateChoice } from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Sheet } from "../../../components/sheets/Sheet";
import { TemplateRow } from "./TemplateRow";

type Props<Choice> = {
  title: string;
  subtitle?: string;
  templates: Choice[];
  onSelect: (template: Choice) => void;
  onClose: () => void;
};

export function TemplatePickerSheet<Choice extends TemplateChoice>({
  templates,
  onSelect,
  ...sheetProps
}: Props<Choice>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {templates.map((template) => (
          <TemplateRow
            flat
            key={template.id}
            template={template}
            onPress={() => onSelect(template)}
          />
        ))}
      </View>
    </Sheet>
  );
}
