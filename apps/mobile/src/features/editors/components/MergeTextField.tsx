import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";
import { spacing } from "../../../theme";
import { useLastFocus } from "./LastFocusProvider";
import { MergeToolbar, type Insertion } from "./MergeToolbar";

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
  // The chips stay after a blur, so that the form does not shift under the next tap.
  const { hadFocusLast, recordFocus } = useLastFocus(showChipsAtOnce);

  // Read through a ref, so that the toolbar does not render at each keystroke.
  const latestPropsRef = useRef(fieldProps);
  useLayoutEffect(() => {
    latestPropsRef.current = fieldProps;
  });

  function insertAtCaret({ text, selectedText }: Insertion): void {
    const { value, onChangeText } = latestPropsRef.current;
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const textBefore = value.slice(0, start) + text;
    const nextStart = selectedText ? textBefore.lastIndexOf(selectedText) : textBefore.length;
    const nextSelection = { start: nextStart, end: nextStart + (selectedText?.length ?? 0) };
    inputRef.current?.focus();
    onChangeText(textBefore + value.slice(end));
    selectionRef.current = nextSelection;
    setForcedSelection(nextSelection);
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
          offersBlanks={isTemplate}
          onInsert={insertAtCaret}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
