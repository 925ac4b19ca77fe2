import { mergeSideSchema, type MergeUndo } from "@rubrica/clinical/patientMerge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import { ComparedDetailRow } from "../../patients/components/ComparedDetailRow";
import { ComparisonHeadings } from "../../patients/components/ComparisonHeadings";
import { listComparedFields } from "../fieldChoices";
import { LaterEntriesCard } from "./LaterEntriesCard";

const SIDES = mergeSideSchema.options;

type Props = { undo: MergeUndo };

export function UndoPreview({ undo }: Props): ReactElement {
  const { t } = useTranslation("patientMerge");
  const fields = listComparedFields([undo.kept, undo.duplicate], useLanguage());
  const editedLabels = fields
    .filter(({ name }) => undo.editedFields.some((editedName) => editedName === name))
    .map(({ label }) => label);
  return (
    <>
      {undo.refusal && (
        <AlertCard tone="danger" title={t("undo.refused")} message={undo.refusal.message} />
      )}
      <LaterEntriesCard undo={undo} />
      <Card title={t("undo.records")}>
        <ComparisonHeadings titles={SIDES.map((side) => t(`side.${side}`))} />
        {fields.map(({ name, label, texts }) => (
          <ComparedDetailRow
            key={name}
            label={label}
            cells={SIDES.map((side, index) => ({
              choice: side,
              title: t(`side.${side}`),
              text: texts[index] ?? "",
            }))}
          />
        ))}
        {editedLabels.length > 0 && (
          <AppText>{t("undo.editedFields", { labels: editedLabels.join(", ") })}</AppText>
        )}
        <AppText variant="secondary">{t("undo.lasting")}</AppText>
      </Card>
      {SIDES.filter((side) => undo.medicineChanges[side].length > 0).map((side) => (
        <MedicineChangesCard
          key={side}
          title={t(`undoMedicines.${side}`)}
          changes={undo.medicineChanges[side]}
        />
      ))}
    </>
  );
}
