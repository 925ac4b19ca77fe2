import type { Medicine, MedicineList } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { RowGroup } from "../../../components/RowGroup";
import { useRenewal } from "../hooks/useRenewal";
import { useRenewalSelection } from "../hooks/useRenewalSelection";
import { MedicineRow } from "./MedicineRow";

type Props = { patientId: string; list: MedicineList };

/** The current and unstated medicines, with one button that renews those ticked in either. */
export function ActiveMedicines({ patientId, list }: Props): ReactElement {
  const selection = useRenewalSelection(list);
  const renewCourses = useRenewal(patientId);
  const selectedCount = selection.courses.length;

  function renderGroup(title: string, medicines: Medicine[]): ReactElement | null {
    if (medicines.length === 0) return null;
    return (
      <View role="region" aria-label={title}>
        <RowGroup title={title}>
          {medicines.map((medicine) => (
            <MedicineRow
              key={medicine.key}
              patientId={patientId}
              medicine={medicine}
              today={list.today}
              selection={selection}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <>
      {renderGroup("Taking now", list.current)}
      {renderGroup("Duration not stated", list.unstated)}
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
