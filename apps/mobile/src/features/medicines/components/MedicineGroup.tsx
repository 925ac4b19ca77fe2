import type { CalendarDate } from "@rubrica/clinical/common";
import type { Medicine } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowGroup } from "../../../components/lists/RowGroup";
import type { RenewalSelection } from "../hooks/useRenewalSelection";
import { MedicineRow } from "./MedicineRow";

type Props = {
  title: string;
  medicines: Medicine[];
  patientId: string;
  today: CalendarDate;
  selection?: RenewalSelection;
};

export function MedicineGroup({ title, medicines, ...rowProps }: Props): ReactElement | null {
  if (medicines.length === 0) return null;
  return (
    <View role="region" aria-label={title}>
      <RowGroup title={title}>
        {medicines.map((medicine) => (
          <MedicineRow key={medicine.key} medicine={medicine} {...rowProps} />
        ))}
      </RowGroup>
    </View>
  );
}
