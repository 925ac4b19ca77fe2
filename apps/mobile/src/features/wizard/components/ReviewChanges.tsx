import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { formatDoseNames, listOmittedCourses } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("wizard");
  const { list } = useMedicines(patientId);
  if (!reviews) return null;

  const omissions = list ? listOmittedCourses(list, newItems) : [];
  return (
    <MedicineChangesCard
      changes={reviews.flatMap((review) => review.medicineChanges)}
      subtitle={t("changes.subtitle")}
    >
      {omissions.length > 0 && (
        <AppText variant="secondary">
          {t("changes.omitted", { names: formatDoseNames(omissions.map(({ course }) => course)) })}
        </AppText>
      )}
    </MedicineChangesCard>
  );
}
