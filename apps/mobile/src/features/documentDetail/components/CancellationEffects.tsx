import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import { usePreviewCancellationQuery } from "../api";

type Props = { documentId: string };

/** What cancelling a prescription does to the medicine list, and the letters that relied on it. */
export function CancellationEffects({ documentId }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const query = usePreviewCancellationQuery(documentId);
  if (!query.currentData) return <LoadStateCard subject={t("effects.subject")} query={query} />;

  const { medicineChanges, letters } = query.currentData;
  const labels = letters.map(({ label }) => `“${label}”`).join(", ");
  return (
    <MedicineChangesCard changes={medicineChanges} subtitle={t("effects.subtitle")}>
      {letters.length > 0 && (
        <AlertCard
          tone="warning"
          title={t("effects.lettersTitle")}
          message={t("effects.lettersMessage", { labels, count: letters.length })}
        />
      )}
    </MedicineChangesCard>
  );
}
