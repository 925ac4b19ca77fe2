import type { TextAround } from "@rubrica/clinical/generalDocuments";
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";
import { spacing } from "../../../theme";
import { useLastFocus } from "./LastFocusProvider";
import { MergeToolbar } from "./MergeToolbar";
import { NewBlankSheet } from "./NewBlankSheet";

type Selection = { start: number; end: number };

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
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>(null);
  // The selection is controlled only just after an insertion: doing so always makes the caret jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  // Set while the sheet of a new blank is open.
  const [textAroundNewBlank, setTextAroundNewBlank] = useState<TextAround | null>(null);
  // The chips stay after a blur, so that the form does not shift under the next tap.
  const { hadFocusLast, recordFocus } = useLastFocus(showChipsAtOnce);

  // Read through a ref, so that the toolbar does not render at each keystroke.
  const latestPropsRef = useRef(fieldProps);
  useLayoutEffect(() => {
    latestPropsRef.current = fieldProps;
  });

  // After the render, because a sheet that made the insertion holds the focus until it closes.
  useEffect(() => {
    if (forcedSelection) inputRef.current?.focus();
  }, [forcedSelection]);

  function readTextAround(): TextAround {
    const { value } = latestPropsRef.current;
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    return { before: value.slice(0, start), after: value.slice(end) };
  }

  function insertText(text: string, { before, after }: TextAround): void {
    const caretIndex = before.length + text.length;
    const nextSelection = { start: caretIndex, end: caretIndex };
    latestPropsRef.current.onChangeText(before + text + after);
    selectionRef.current = nextSelection;
    setForcedSelection(nextSelection);
    setTextAroundNewBlank(null);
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
          fieldProps.onChangeText(text);
        }}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      {hadFocusLast && (
        <MergeToolbar
          fieldLabel={fieldProps.label}
          onInsert={(text) => insertText(text, readTextAround())}
          onNewBlank={isTemplate ? () => setTextAroundNewBlank(readTextAround()) : undefined}
        />
      )}
      {textAroundNewBlank && (
        <NewBlankSheet
          textAround={textAroundNewBlank}
          onInsert={(text) => insertText(text, textAroundNewBlank)}
          onClose={() => setTextAroundNewBlank(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
