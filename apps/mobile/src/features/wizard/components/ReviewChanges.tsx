import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { formatDoseNames, listOmittedCourses } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { AppText } from "../../../components/primitives/AppText";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import { useMedicines } from "../../medicines/hooks/useMedicines";
import type { PreviewReview } from "../hooks/usePreviewReview";

type Props = {
  patientId: string;
  preview: PreviewReview;
  /** The items of the previewed prescriptions that are not corrections. */
  newItems: PrescriptionItem[];
};

/** What issuing the previewed prescriptions will do to the medicine list. Null until they load. */
export function ReviewChanges({
  patientId,
  preview: { reviews },
  newItems,
}: Props): ReactElement | null {
  const { list } = useMedicines(patientId);
  if (!reviews) return null;

  const omissions = list ? listOmittedCourses(list, newItems) : [];
  return (
    <MedicineChangesCard
      changes={reviews.flatMap((review) => review.medicineChanges)}
      subtitle="In the medicine list. This is not printed."
    >
      {omissions.length > 0 && (
        <AppText variant="secondary">
          Left out of this renewal: {formatDoseNames(omissions.map(({ course }) => course))}
        </AppText>
      )}
    </MedicineChangesCard>
  );
}
