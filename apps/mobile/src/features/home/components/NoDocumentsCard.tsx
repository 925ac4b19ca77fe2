import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";
import type { MainNavigation } from "../../../types/navigation";

type Props = { hasPatients: boolean };

export function NoDocumentsCard({ hasPatients }: Props): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation<MainNavigation>();
  const action = hasPatients
    ? {
        label: t("noDocuments.write"),
        onPress: () => navigation.navigate("DocumentWizard", {}),
      }
    : { label: t("noDocuments.addPatient"), onPress: () => navigation.navigate("PatientForm", {}) };
  return <StateCard icon="document-text-outline" title={t("noDocuments.title")} action={action} />;
}
