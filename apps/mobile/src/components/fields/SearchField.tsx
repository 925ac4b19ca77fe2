import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TYPING_DEBOUNCE_MS } from "../../utils/useDebouncedValue";
import { IconButton } from "../buttons/IconButton";
import { TextField } from "./TextField";

type Props = {
  label: string;
  value: string;
  /** Debounced, so that a keystroke re-renders this field and not the results. */
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  placeholder?: string;
  grow?: boolean;
};

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? value;

  function commitText(committedText: string): void {
    setPendingText(null);
    onChangeText(committedText);
  }

  const commitPendingText = useEffectEvent(() => commitText(text));
  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => commitPendingText(), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={setPendingText}
      onSubmitEditing={() => commitText(text)}
      hideLabel
      icon="search-outline"
      placeholder={placeholder ?? fieldProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== "" && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t("fields.clearSearch")}
            onPress={() => commitText("")}
          />
        )
      }
    />
  );
}
