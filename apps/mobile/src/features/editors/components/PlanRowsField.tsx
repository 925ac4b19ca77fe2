import { MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  formatFee,
  hasValue,
  isPlanRowFilled,
  readPlanRows,
  splitTeeth,
  sumFees,
  type PlanRow,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ToothField } from "../../../components/clinical/ToothField";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, radii, spacing } from "../../../theme";
import { useListProcedureFeesQuery } from "../../dentistry/api";
import { LastFeeChip } from "../../dentistry/components/LastFeeChip";
import type { FieldEditorProps } from "../fieldEditorProps";
import { RowFrame } from "./RowFrame";
import { SuggestionChips } from "./SuggestionChips";

export function PlanRowsField({
  field,
  value,
  onChange,
  errors,
  isTemplate,
}: FieldEditorProps): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const lastFees = useListProcedureFeesQuery().currentData?.items ?? [];
  const rows = readPlanRows(value);
  const path = `fields.${field.key}`;
  const totalCents = sumFees(rows.map((row) => row.fee).filter(hasValue));

  function addRow(): void {
    setAddedIndex(rows.length);
    onChange([...rows, { teeth: "", procedure: "", fee: "" }]);
  }

  function changeRow(changedRow: PlanRow, changes: Partial<PlanRow>): void {
    onChange(rows.map((row) => (row === changedRow ? { ...row, ...changes } : row)));
  }

  return (
    <>
      {rows.map((row, index) => (
        <RowFrame
          key={index}
          name={t("plan.rowName", { number: index + 1 })}
          items={rows}
          index={index}
          hasContent={isPlanRowFilled(row)}
          onChange={onChange}
        >
          <TextField
            label={t("plan.procedure")}
            autoFocus={index === addedIndex}
            value={row.procedure}
            onChangeText={(procedure) => changeRow(row, { procedure })}
            error={errors[`${path}.${index}.procedure`]}
            autoComplete="off"
            returnKeyType="done"
          />
          <SuggestionChips
            group="procedures"
            text={row.procedure}
            onSelect={(procedure) => changeRow(row, { procedure })}
          />
          <Row alignTop>
            {!isTemplate && (
              <ToothField
                grow
                label={t("plan.teeth")}
                teeth={splitTeeth(row.teeth)}
                onChange={(teeth) => changeRow(row, { teeth: teeth.join(", ") })}
                error={errors[`${path}.${index}.teeth`]}
              />
            )}
            <TextField
              grow
              label={t("plan.fee")}
              hint={splitTeeth(row.teeth).length > 1 ? t("plan.feeHint") : undefined}
              value={row.fee}
              onChangeText={(fee) => changeRow(row, { fee })}
              error={errors[`${path}.${index}.fee`]}
              inputMode="decimal"
              autoComplete="off"
              returnKeyType="done"
            />
          </Row>
          <LastFeeChip row={row} fees={lastFees} onSelect={(fee) => changeRow(row, { fee })} />
        </RowFrame>
      ))}
      <FieldError message={errors[path]} />
      <Button
        variant="tinted"
        icon="add"
        label={t("plan.add")}
        disabled={rows.length >= MAX_LIST_LENGTH}
        onPress={addRow}
      />
      <Row wrap accessible role="status" style={styles.total}>
        <AppText variant="bodyStrong" color="accent">
          {t("plan.total")}
        </AppText>
        <AppText variant="cardTitle" color="textOnDark">
          {totalCents === null ? t("plan.invalidTotal") : formatFee(totalCents, language)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    justifyContent: "space-between",
    padding: spacing.md,
    backgroundColor: colors.featureCard,
    borderRadius: radii.tile,
  },
});
