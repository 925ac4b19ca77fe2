import { formatBlank, formatMergeField, MERGE_FIELDS } from "@rubrica/clinical/generalDocuments";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { useProfessional } from "../../../store/hooks";

export type Insertion = {
  label: string;
  text: string;
  /** The part of `text` to select after inserting, so that typing replaces it. */
  selectedText?: string;
};

const NEW_BLANK_NAME = "Name of the blank";
const NEW_BLANK: Insertion = {
  label: "Blank",
  text: formatBlank(NEW_BLANK_NAME),
  selectedText: NEW_BLANK_NAME,
};
const TOOTH_BLANK: Insertion = { label: "Tooth", text: formatBlank("Tooth") };
const MERGE_FIELD_INSERTIONS = MERGE_FIELDS.map(({ label, name }) => ({
  label,
  text: formatMergeField(name),
}));

type Props = {
  fieldLabel: string;
  offersBlanks: boolean;
  onInsert: (insertion: Insertion) => void;
};

export const MergeToolbar = memo(function MergeToolbar({
  fieldLabel,
  offersBlanks,
  onInsert,
}: Props): ReactElement {
  const { profession } = useProfessional();
  const blanks = profession === "dentist" ? [NEW_BLANK, TOOTH_BLANK] : [NEW_BLANK];
  const insertions = [...(offersBlanks ? blanks : []), ...MERGE_FIELD_INSERTIONS];
  return (
    <View role="toolbar" aria-label={`Insert into ${fieldLabel}`}>
      <ChipScroller>
        {insertions.map((insertion) => (
          <Chip
            key={insertion.label}
            icon="add"
            label={insertion.label}
            accessibleName={`Insert ${insertion.label}`}
            onPress={() => onInsert(insertion)}
          />
        ))}
      </ChipScroller>
    </View>
  );
});
