import type { ReactElement } from "react";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  placeholder?: string;
  grow?: boolean;
};

export function SearchField({ placeholder, ...fieldProps }: Props): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      {...fieldProps}
      hideLabel
      icon="search-outline"
      placeholder={placeholder ?? label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            tone="neutral"
            label="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
