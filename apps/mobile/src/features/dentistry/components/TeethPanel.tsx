import { useNavigation } from "@react-navigation/native";
import { isPlanActive } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { DentitionProvider } from "../../../components/clinical/DentitionProvider";
import { ToothArches } from "../../../components/clinical/ToothArches";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useToothStates } from "../hooks/useToothStates";
import { useTreatmentPlans } from "../hooks/useTreatmentPlans";
import { listToothStatuses } from "../toothStatuses";
import { MarkedTooth } from "./MarkedTooth";
import { MissingTeethSheet } from "./MissingTeethSheet";
import { ToothLegend } from "./ToothLegend";
import { TreatmentPlanCard } from "./TreatmentPlanCard";

/** The chart, and under it the finished and archived plans, which have left the summary. */
export function TeethPanel({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation("dentistry");
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const { states, query } = useToothStates(patient.id, { refetchesOnMount: true });
  const { plans = [] } = useTreatmentPlans(patient.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inactivePlans = plans.filter((plan) => !isPlanActive(plan));

  function renderTooth(tooth: string): ReactElement {
    return (
      <MarkedTooth
        tooth={tooth}
        statuses={listToothStatuses(states?.find((state) => state.tooth === tooth))}
        onPress={() => navigation.navigate("Tooth", { patientId: patient.id, tooth })}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <StaleDataNotice subject={t("chart.subject")} query={query} />
      {states ? (
        <DentitionProvider birthDate={patient.birthDate} today={today}>
          <Card style={styles.chartCard}>
            <ToothLegend states={states} />
            <ToothArches renderTooth={renderTooth}>
              <Button
                compact
                variant="outlined"
                label={t("chart.missingTeeth")}
                onPress={() => setIsSheetOpen(true)}
              />
            </ToothArches>
          </Card>
          {isSheetOpen && (
            <MissingTeethSheet
              patient={patient}
              missingTeeth={states.filter(({ isMissing }) => isMissing).map(({ tooth }) => tooth)}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </DentitionProvider>
      ) : (
        <LoadStateCard subject={t("chart.subject")} query={query} />
      )}
      {inactivePlans.map((plan) => (
        <TreatmentPlanCard key={plan.id} patientId={patient.id} plan={plan} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm }, chartCard: { gap: spacing.md } });
