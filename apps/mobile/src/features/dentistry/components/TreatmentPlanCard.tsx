import { useNavigation } from "@react-navigation/native";
import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/primitives/Card";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { describePlan } from "../describePlan";
import { PlanProgress } from "./PlanProgress";

type Props = { patientId: string; plan: TreatmentPlan };

export function TreatmentPlanCard({ patientId, plan }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { title, progress, doneValue, remainingValue } = describePlan(plan, useLanguage());
  return (
    <Touchable
      role="button"
      label={[title, progress, doneValue, remainingValue].join(", ")}
      onPress={() =>
        navigation.navigate("TreatmentPlan", { patientId, firstPlanId: plan.firstPlanId })
      }
    >
      <Card style={styles.card}>
        <PlanProgress plan={plan} trailing={<Icon name="chevron-forward" size={18} />} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 } });
