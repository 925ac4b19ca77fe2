import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { TreatmentPlanRow } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { describePlanRow } from "../describePlan";
import type { PlanRowTarget } from "../saveDentalWork";
import { TickSheet } from "./TickSheet";
import { UntickSheet } from "./UntickSheet";

type Props = { patient: Patient; target: PlanRowTarget; onOpenNote?: (noteId: string) => void };

export function PlanRowCheckbox({ patient, target, onOpenNote }: Props): ReactElement {
  const { t } = useTranslation("dentistry");
  const language = useLanguage();
  // The row as it was at the tap, so that a later tick cannot turn the open sheet into Undo.
  const [tappedRow, setTappedRow] = useState<TreatmentPlanRow | null>(null);
  const { row } = target;
  const syncBadge = useSyncBadge(row.tick?.noteId ?? null);
  const doneText = row.tick && t("row.doneOn", { date: formatShortDate(row.tick.date, language) });

  return (
    <View style={styles.row}>
      <Checkbox
        label={row.procedure}
        hint={joinParts(
          [describePlanRow(row, language), joinParts([doneText, syncBadge?.label])],
          "\n",
        )}
        isChecked={row.tick !== null}
        onChange={() => setTappedRow(row)}
      />
      {tappedRow?.tick === null && (
        <TickSheet patient={patient} target={target} onClose={() => setTappedRow(null)} />
      )}
      {tappedRow?.tick && (
        <UntickSheet
          patient={patient}
          target={target}
          tick={tappedRow.tick}
          onOpenNote={onOpenNote}
          onClose={() => setTappedRow(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
