import {
  formatBlank,
  formatMergeField,
  MERGE_FIELD_LABELS,
  TOOTH_BLANK_NAME,
  VALUE_FIELD_PREFIX,
} from "@rubrica/clinical/generalDocuments";
import { createContext, use, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { LatestValueSheet } from "./LatestValueSheet";

/** The chips before "Latest value", which stands for every value's merge field. */
const LEADING_FIELD_COUNT = 2;

/** The patient whose values the toolbars offer. Null in a template. */
export const MergePatientContext = createContext<string | null>(null);

type Insertion = { label: string; text: string };

type Props = {
  fieldLabel: string;
  onInsert: (text: string) => void;
  /** Undefined where no blanks are offered. */
  onNewBlank: (() => void) | undefined;
};

export function MergeToolbar({ fieldLabel, onInsert, onNewBlank }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const { profession, documentLanguage } = useProfessional();
  const patientId = use(MergePatientContext);
  const [isValueSheetOpen, setIsValueSheetOpen] = useState(false);
  // A blank's name becomes part of the text, so it follows the document language.
  const toothBlank = {
    label: TOOTH_BLANK_NAME[language],
    text: formatBlank(TOOTH_BLANK_NAME[documentLanguage]),
  };
  const mergeFields = Object.entries(MERGE_FIELD_LABELS).map(([name, label]) => ({
    label: label[language],
    text: formatMergeField(name),
  }));

  function insertValueField(seriesKey: string): void {
    setIsValueSheetOpen(false);
    onInsert(formatMergeField(VALUE_FIELD_PREFIX + seriesKey));
  }

  function renderChip({ label, text }: Insertion): ReactElement {
    return (
      <Chip
        key={label}
        icon="add"
        label={label}
        accessibleName={t("mergeToolbar.insert", { label })}
        onPress={() => onInsert(text)}
      />
    );
  }

  return (
    <View role="toolbar" aria-label={t("mergeToolbar.name", { fieldLabel })}>
      <ChipScroller>
        {onNewBlank && (
          <Chip
            icon="add"
            label={t("mergeToolbar.newBlank")}
            accessibleName={t("mergeToolbar.insert", { label: t("mergeToolbar.newBlank") })}
            onPress={onNewBlank}
          />
        )}
        {onNewBlank && profession === "dentist" && renderChip(toothBlank)}
        {mergeFields.slice(0, LEADING_FIELD_COUNT).map(renderChip)}
        <Chip
          icon="list"
          label={t("valueSheet.title")}
          accessibleName={t("mergeToolbar.insert", { label: t("valueSheet.title") })}
          onPress={() => setIsValueSheetOpen(true)}
        />
        {mergeFields.slice(LEADING_FIELD_COUNT).map(renderChip)}
      </ChipScroller>
      {isValueSheetOpen && (
        <LatestValueSheet
          patientId={patientId}
          onSelect={insertValueField}
          onClose={() => setIsValueSheetOpen(false)}
        />
      )}
    </View>
  );
}
