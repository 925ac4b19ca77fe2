import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { useProfessional } from "../../../store/hooks";
import { useUpdateProfileMutation } from "../api";
import { SwitchRow } from "./SwitchRow";

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation("settings");
  const professional = useProfessional();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();

  async function saveChoice(notificationsEnabled: boolean): Promise<void> {
    const { error } = await updateProfile({ notificationsEnabled });
    if (error) showToast(getErrorMessage(error), "error");
  }

  return (
    <SwitchRow
      title={t("menu.notifications")}
      subtitle={t("menu.notificationsHint")}
      icon="notifications-outline"
      tone="warning"
      isOn={professional.notificationsEnabled}
      disabled={isLoading}
      onChange={saveChoice}
    />
  );
}
