import {
  formatBlank,
  formatMergeField,
  MERGE_FIELD_LABELS,
  TOOTH_BLANK_NAME,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";

export type Insertion = {
  label: string;
  text: string;
  /** The part of `text` to select after inserting, so that typing replaces it. */
  selectedText?: string;
};

type Props = {
  fieldLabel: string;
  offersBlanks: boolean;
  onInsert: (insertion: Insertion) => void;
};

export function MergeToolbar({ fieldLabel, offersBlanks, onInsert }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const { profession, documentLanguage } = useProfessional();
  // A blank's name becomes part of the text, so it follows the document language.
  const newBlankName = t("mergeToolbar.newBlankName", { lng: documentLanguage });
  const newBlank = {
    label: t("mergeToolbar.newBlank"),
    text: formatBlank(newBlankName),
    selectedText: newBlankName,
  };
  const toothBlank = {
    label: TOOTH_BLANK_NAME[language],
    text: formatBlank(TOOTH_BLANK_NAME[documentLanguage]),
  };
  const blanks = profession === "dentist" ? [newBlank, toothBlank] : [newBlank];
  const mergeFields = Object.entries(MERGE_FIELD_LABELS).map(([name, label]) => ({
    label: label[language],
    text: formatMergeField(name),
  }));
  const insertions: Insertion[] = [...(offersBlanks ? blanks : []), ...mergeFields];

  return (
    <View role="toolbar" aria-label={t("mergeToolbar.name", { fieldLabel })}>
      <ChipScroller>
        {insertions.map((insertion) => (
          <Chip
            key={insertion.label}
            icon="add"
            label={insertion.label}
            accessibleName={t("mergeToolbar.insert", { label: insertion.label })}
            onPress={() => onInsert(insertion)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
