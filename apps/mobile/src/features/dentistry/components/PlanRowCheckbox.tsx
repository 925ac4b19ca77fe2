import { formatShortDate, joinParts } from "@rubrica/clinical/common";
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
  // Fixed at the tap, so that another phone's tick cannot turn the sheet's button into Undo.
  const [sheet, setSheet] = useState<"tick" | "untick" | null>(null);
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
        onChange={(isChecked) => setSheet(isChecked ? "tick" : "untick")}
      />
      {sheet === "tick" && (
        <TickSheet patient={patient} target={target} onClose={() => setSheet(null)} />
      )}
      {sheet === "untick" && row.tick && (
        <UntickSheet
          patient={patient}
          target={target}
          tick={row.tick}
          onOpenNote={onOpenNote}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
