import type { ReactElement } from "react";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import type { PreviewReview } from "../hooks/usePreviewReview";

type Props = { preview: PreviewReview };

/** What issuing the previewed prescriptions will do to the medicine list. Null until they load. */
export function ReviewChanges({ preview: { reviews } }: Props): ReactElement | null {
  if (!reviews) return null;
  return (
    <MedicineChangesCard
      changes={reviews.flatMap((review) => review.medicineChanges)}
      subtitle="In the medicine list. This is not printed."
    />
  );
}
