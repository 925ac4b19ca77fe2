import { useNavigation } from "@react-navigation/native";
import { MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import { createRenewalBody, type Course } from "@rubrica/clinical/medicines";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import type { MainNavigation } from "../../../types/navigation";

/** Returns a function that opens the wizard on one prescription holding `courses`. */
export function useRenewal(patientId: string): (courses: Course[]) => void {
  const { t } = useTranslation("medicines");
  const navigation = useNavigation<MainNavigation>();
  return (courses) => {
    if (courses.length > MAX_LIST_LENGTH) {
      showToast(t("renewal.tooMany"), "error");
      return;
    }
    navigation.navigate("DocumentWizard", { patientId, initialBody: createRenewalBody(courses) });
  };
}
