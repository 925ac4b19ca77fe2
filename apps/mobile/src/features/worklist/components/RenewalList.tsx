import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import { listActiveMedicines } from "@rubrica/clinical/medicines";
import type { RenewalItem } from "@rubrica/clinical/worklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useLazyGetMedicinesQuery } from "../../medicines/api";
import { useRenewal } from "../../medicines/hooks/useRenewal";
import { useSetDismissedMutation } from "../api";
import { useWorklist } from "../hooks/useWorklist";
import { DismissibleList, type RowProps } from "./DismissibleList";
import { RowActions } from "./RowActions";
import { WorklistCard } from "./WorklistCard";

function RenewalRow({ item, dismissal }: RowProps<RenewalItem>): ReactElement {
  const { t } = useTranslation("worklist");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { patientId, patientName, dueDate, medicines } = item;
  const [getMedicines, { isFetching }] = useLazyGetMedicinesQuery();
  const renewCourses = useRenewal(patientId);
  const isOverdue = dueDate < useToday();

  function openPatient(): void {
    navigation.navigate("PatientDetail", { patientId });
  }

  async function openRenewal(): Promise<void> {
    const { data: list, error } = await getMedicines(patientId);
    if (error || !list) return showToast(getErrorMessage(error), "error");
    if (!navigation.isFocused()) return;
    const dueCourses = listActiveMedicines(list)
      .flatMap(({ courses }) => courses)
      .filter(({ id }) => medicines.some(({ courseId }) => courseId === id));
    if (dueCourses.length === medicines.length) return renewCourses(dueCourses);
    showToast(t("renewals.changed"), "error");
    openPatient();
  }

  return (
    <WorklistCard
      patientName={patientName}
      description={medicines.map(({ name }) => name).join(", ")}
      remark={t(isOverdue ? "renewals.overdue" : "renewals.due", {
        date: formatShortDate(dueDate, language),
      })}
      remarkColor={isOverdue ? "danger" : "warning"}
      onPress={openPatient}
    >
      <RowActions
        rowName={patientName}
        action={{ label: t("renewals.renew"), isLoading: isFetching, onPress: openRenewal }}
        dismissal={dismissal}
      />
    </WorklistCard>
  );
}

export function RenewalList(): ReactElement {
  const [setDismissed] = useSetDismissedMutation();
  return (
    <DismissibleList
      name="renewals"
      list={useWorklist("renewals")}
      Row={RenewalRow}
      saveDismissal={({ id }, isDismissed) => setDismissed({ name: "renewals", id, isDismissed })}
    />
  );
}
