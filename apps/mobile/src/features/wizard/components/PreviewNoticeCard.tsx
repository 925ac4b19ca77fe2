import { useNavigation } from "@react-navigation/native";
import type { PreviewNotice } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { MainNavigation } from "../../../types/navigation";

type Props = {
  notice: PreviewNotice;
  patientId: string;
  /** The drafts that are being previewed. */
  batchIds: string[];
};

export function PreviewNoticeCard({ notice, patientId, batchIds }: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const navigation = useNavigation<MainNavigation>();
  const { title, message, waitingDraftId } = notice;
  return (
    <AlertCard tone="warning" title={title} message={message}>
      {waitingDraftId !== undefined && (
        <Button
          compact
          variant="outlined"
          label={t("batch.title")}
          onPress={() =>
            navigation.replace("SignTogether", {
              patientId,
              documentIds: [waitingDraftId, ...batchIds],
            })
          }
        />
      )}
    </AlertCard>
  );
}
