import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { SendForm } from "../../features/delivery/components/SendForm";
import type { MainScreenProps } from "../../types/navigation";

export function ResendDocumentScreen({
  route,
  navigation,
}: MainScreenProps<"ResendDocument">): ReactElement {
  const { t } = useTranslation("delivery");
  const { documentIds, patientId, label, failedChannels } = route.params;
  return (
    <SendForm
      header={<ScreenHeader title={t("resendScreen.title")} subtitle={label} />}
      documentIds={documentIds}
      patientId={patientId}
      preferredChannels={failedChannels.length > 0 ? failedChannels : undefined}
      onDone={navigation.goBack}
    />
  );
}
