import type { MedicineList } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { useRenewal } from "../hooks/useRenewal";
import { useRenewalSelection } from "../hooks/useRenewalSelection";
import { MedicineGroup } from "./MedicineGroup";

type Props = { patientId: string; list: MedicineList };

/** The current and unstated medicines, with one button that renews those ticked in either. */
export function ActiveMedicines({ patientId, list }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const selection = useRenewalSelection(list);
  const renewCourses = useRenewal(patientId);
  const selectedCount = selection.courses.length;
  const groupProps = { patientId, today: list.today, selection };

  return (
    <>
      <MedicineGroup {...groupProps} title={t("panel.current")} medicines={list.current} />
      <MedicineGroup {...groupProps} title={t("panel.unstated")} medicines={list.unstated} />
      <Button
        variant="tinted"
        icon="repeat"
        label={
          selectedCount > 0
            ? t("renewal.selected", { count: selectedCount })
            : t("renewal.noneSelected")
        }
        disabled={selectedCount === 0}
        onPress={() => renewCourses(selection.courses)}
      />
    </>
  );
}
