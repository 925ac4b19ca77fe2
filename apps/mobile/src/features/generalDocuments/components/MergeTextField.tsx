import { formatBlank, formatMergeField, MERGE_FIELDS } from "@rubrica/clinical/generalDocuments";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Chip } from "../../../components/Chip";
import { ChipScroller } from "../../../components/ChipScroller";
import { TextField, type TextFieldProps } from "../../../components/TextField";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { useLastFocus } from "./LastFocusProvider";

type Selection = { start: number; end: number };

const NEW_BLANK_NAME = "Name of the blank";

type Props = Omit<TextFieldProps, "ref"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also offers named blanks. */
  isTemplate: boolean;
  /** Otherwise the chips appear when the field is focused. */
  showChipsAtOnce?: boolean;
};

/** A text field with chips that insert a merge field or a blank at the caret. */
export function MergeTextField({
  isTemplate,
  showChipsAtOnce = false,
  ...fieldProps
}: Props): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const { profession } = useProfessional();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>(null);
  // The selection is controlled only just after an insertion: doing so always makes the caret jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  // The chips stay after a blur, so that the form does not shift under the next tap.
  const { hadFocusLast, recordFocus } = useLastFocus(showChipsAtOnce);

  /** Replaces the selection with `placeholder`, then selects `selectedName` or moves past it. */
  function insertPlaceholder(placeholder: string, selectedName = ""): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const textBefore = value.slice(0, start) + placeholder;
    const selectionStart = textBefore.lastIndexOf(selectedName);
    const selection = { start: selectionStart, end: selectionStart + selectedName.length };
    inputRef.current?.focus();
    onChangeText(textBefore + value.slice(end));
    selectionRef.current = selection;
    setForcedSelection(selection);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        selection={forcedSelection}
        onFocus={recordFocus}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChangeText(text);
        }}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      {hadFocusLast && (
        <View role="toolbar" aria-label={`Insert into ${label}`}>
          <ChipScroller>
            {isTemplate && (
              <Chip
                icon="add"
                label="Blank"
                accessibleName="Insert Blank"
                onPress={() => insertPlaceholder(formatBlank(NEW_BLANK_NAME), NEW_BLANK_NAME)}
              />
            )}
            {isTemplate && profession === "dentist" && (
              <Chip
                icon="add"
                label="Tooth"
                accessibleName="Insert Tooth"
                onPress={() => insertPlaceholder(formatBlank("Tooth"))}
              />
            )}
            {MERGE_FIELDS.map((mergeField) => (
              <Chip
                key={mergeField.name}
                icon="add"
                label={mergeField.label}
                accessibleName={`Insert ${mergeField.label}`}
                onPress={() => insertPlaceholder(formatMergeField(mergeField.name))}
              />
            ))}
          </ChipScroller>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
