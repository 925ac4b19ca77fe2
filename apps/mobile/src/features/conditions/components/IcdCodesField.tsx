import { replaceIcdCommas, splitIcdCodeList } from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { DiagnosisField, type DiagnosisFieldProps } from "./DiagnosisField";

/** Holds one or more ICD codes. A suggestion replaces the name that is being typed with its code. */
export function IcdCodesField({ onChangeText, ...fieldProps }: DiagnosisFieldProps): ReactElement {
  const { finishedText, lastText } = splitIcdCodeList(fieldProps.value);
  return (
    <DiagnosisField
      {...fieldProps}
      requiresCode
      autoCapitalize="characters"
      searchText={lastText}
      onChangeText={(text) => onChangeText(replaceIcdCommas(text))}
      onSelectSuggestion={({ icdCode }) => onChangeText(finishedText + (icdCode ?? ""))}
    />
  );
}
