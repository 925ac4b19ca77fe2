import type { MedicineList } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { useRenewal } from "../hooks/useRenewal";
import { useRenewalSelection } from "../hooks/useRenewalSelection";
import { MedicineGroup } from "./MedicineGroup";

type Props = { patientId: string; list: MedicineList };

/** The current and unstated medicines, with one button that renews those ticked in either. */
export function ActiveMedicines({ patientId, list }: Props): ReactElement {
  const selection = useRenewalSelection(list);
  const renewCourses = useRenewal(patientId);
  const selectedCount = selection.courses.length;
  const groupProps = { patientId, today: list.today, selection };

  return (
    <>
      <MedicineGroup {...groupProps} title="Taking now" medicines={list.current} />
      <MedicineGroup {...groupProps} title="Duration not stated" medicines={list.unstated} />
      <Button
        variant="tinted"
        icon="repeat"
        label={selectedCount > 0 ? `Renew ${selectedCount} ticked` : "Tick medicines to renew"}
        disabled={selectedCount === 0}
        onPress={() => renewCourses(selection.courses)}
      />
    </>
  );
}
