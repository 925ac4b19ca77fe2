import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StateCard } from "../../../components/feedback/StateCard";
import type { MainNavigation } from "../../../types/navigation";

type Props = { hasPatients: boolean };

export function NoDocumentsCard({ hasPatients }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const action = hasPatients
    ? {
        label: "Write your first document",
        onPress: () => navigation.navigate("DocumentWizard", {}),
      }
    : { label: "Add a patient", onPress: () => navigation.navigate("PatientForm", {}) };
  return (
    <StateCard
      icon="document-text-outline"
      title="No documents yet — add a patient to start"
      action={action}
    />
  );
}
