import { formatToothName } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { useToothStates } from "../hooks/useToothStates";
import { useTreatmentPlans } from "../hooks/useTreatmentPlans";
import { markTeeth } from "../saveDentalWork";
import { listToothStatuses, STATUS_APPEARANCES } from "../toothStatuses";
import { ToothPlanRows } from "./ToothPlanRows";

type Props = { patient: Patient; tooth: string };

/** The tooth's name, its statuses, and its open rows in every plan. */
export function ToothSummary({ patient, tooth }: Props): ReactElement {
  const { t } = useTranslation("dentistry");
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { states, query } = useToothStates(patient.id);
  const { plans = [] } = useTreatmentPlans(patient.id);
  const [pendingAction, setPendingAction] = useState<"markMissing" | "markPresent" | null>(null);
  if (!states) return <LoadStateCard subject={t("chart.subject")} query={query} />;

  const state = states.find((candidate) => candidate.tooth === tooth);
  const statuses = listToothStatuses(state).filter((status) => status !== "recorded");
  const action = state?.isMissing ? "markPresent" : "markMissing";

  function saveMark(): void {
    dispatch(markTeeth(patient, [tooth], pendingAction === "markMissing"));
    setPendingAction(null);
  }

  return (
    <View style={styles.summary}>
      <Card title={formatToothName(tooth, language)}>
        <Row wrap style={styles.statusRow}>
          {statuses.length > 0 && (
            <Row wrap>
              {statuses.map((status) => (
                <Badge key={status} label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />
              ))}
            </Row>
          )}
          <Button
            compact
            variant="outlined"
            label={t(`${action}.action`)}
            onPress={() => setPendingAction(action)}
          />
        </Row>
      </Card>
      <ToothPlanRows patient={patient} tooth={tooth} plans={plans} />
      {pendingAction && (
        <ConfirmSheet
          title={t(`${pendingAction}.title`, { tooth })}
          message={t(`${pendingAction}.message`)}
          confirmLabel={t("tooth.confirm")}
          onConfirm={saveMark}
          onClose={() => setPendingAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  statusRow: { justifyContent: "space-between" },
});
