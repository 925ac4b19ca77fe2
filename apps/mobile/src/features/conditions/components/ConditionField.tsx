import type { FieldErrors } from "@rubrica/clinical/common";
import {
  inheritPrivacy,
  isEmptyConditionInput,
  renameConditionInput,
  type ConditionInput,
  type ConditionSuggestion,
} from "@rubrica/clinical/conditions";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { spacing } from "../../../theme";
import { useConditions } from "../hooks/useConditions";
import { ConditionDetailFields } from "./ConditionDetailFields";
import { DiagnosisField } from "./DiagnosisField";
import { DuplicateNotice } from "./DuplicateNotice";

type Props = {
  patientId: string;
  /** The id under which the value is saved, so that it is not its own duplicate. */
  conditionId: string;
  value: ConditionInput;
  onChange: (value: ConditionInput) => void;
  /** Keyed by `name`, `icdCode` and `since`. */
  errors: FieldErrors;
  autoFocus?: boolean;
};

/** One condition, without a card. Only the name shows while it is empty. */
export function ConditionField({
  patientId,
  conditionId,
  value,
  onChange,
  errors,
  autoFocus,
}: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const [clearedCode, setClearedCode] = useState("");
  const isEmpty = isEmptyConditionInput(value);
  // A form that saves and stays open empties `value`, and the code is not the next condition's.
  if (isEmpty && clearedCode !== "") setClearedCode("");
  const otherConditions = useConditions(patientId).knownConditions.filter(
    ({ id }) => id !== conditionId,
  );

  function changeValue(changes: Partial<ConditionInput>): void {
    if (changes.icdCode !== undefined) setClearedCode("");
    onChange(inheritPrivacy({ ...value, ...changes }, otherConditions));
  }

  function changeName(name: string): void {
    const renamedValue = renameConditionInput(value, name);
    if (renamedValue.icdCode !== value.icdCode) setClearedCode(value.icdCode.trim());
    if (name === "") setClearedCode("");
    onChange(inheritPrivacy(renamedValue, otherConditions));
  }

  function selectSuggestion({ name, kind, icdCode }: ConditionSuggestion): void {
    // Privacy that was declined for the earlier diagnosis can be suggested for this one.
    changeValue({ name, kind, icdCode: icdCode ?? "", isPrivate: value.isPrivate || null });
  }

  return (
    <View style={styles.fields}>
      <DiagnosisField
        label={t("fields.name")}
        placeholder={t("fields.namePlaceholder")}
        autoFocus={autoFocus}
        patientId={null}
        value={value.name}
        searchText={value.name}
        error={errors.name}
        onChangeText={changeName}
        onSelectSuggestion={selectSuggestion}
      />
      {clearedCode !== "" && (
        <Row role="status">
          <AppText variant="secondary" color="warning" style={styles.remark}>
            {t("fields.codeRemoved", { code: clearedCode })}
          </AppText>
          <Button
            compact
            variant="outlined"
            label={t("fields.keepCode")}
            onPress={() => changeValue({ icdCode: clearedCode })}
          />
        </Row>
      )}
      {!isEmpty && (
        <>
          <DuplicateNotice input={value} otherConditions={otherConditions} />
          <ConditionDetailFields value={value} errors={errors} onChange={changeValue} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  remark: { flex: 1 },
});
