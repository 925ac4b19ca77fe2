import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { SendForm } from "../../features/delivery/components/SendForm";
import type { MainScreenProps } from "../../types/navigation";

export function ResendDocumentScreen({
  route,
  navigation,
}: MainScreenProps<"ResendDocument">): ReactElement {
  const { documentId, patientId, label, failedChannels } = route.params;
  return (
    <SendForm
      header={<ScreenHeader title="Send document" subtitle={label} />}
      documentIds={[documentId]}
      patientId={patientId}
      preferredChannels={failedChannels.length > 0 ? failedChannels : undefined}
      onDone={navigation.goBack}
    />
  );
}
