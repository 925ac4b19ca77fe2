import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import { usePreviewCancellationQuery } from "../api";

type Props = { documentId: string };

/** What cancelling a prescription does to the medicine list, and the letters that relied on it. */
export function CancellationEffects({ documentId }: Props): ReactElement {
  const query = usePreviewCancellationQuery(documentId);
  if (!query.currentData) return <LoadStateCard subject="what this changes" query={query} />;

  const { medicineChanges, letters } = query.currentData;
  const labels = letters.map(({ label }) => `“${label}”`).join(", ");
  return (
    <MedicineChangesCard changes={medicineChanges} subtitle="In the patient's medicine list">
      {letters.length > 0 && (
        <AlertCard
          tone="warning"
          title="Signed with this prescription"
          message={`${labels} will stay valid, and may list these medicines. Correct or cancel what no longer holds.`}
        />
      )}
    </MedicineChangesCard>
  );
}
