import { OutsideMedicineScreen } from "../../screens/medicines/OutsideMedicineScreen";
import { PastMedicineScreen } from "../../screens/medicines/PastMedicineScreen";
import { RecordExportScreen } from "../../screens/medicines/RecordExportScreen";
import { StopMedicineScreen } from "../../screens/medicines/StopMedicineScreen";
import { Stack } from "../stack";

export const medicineScreens = (
  <Stack.Group>
    <Stack.Screen name="StopMedicine" component={StopMedicineScreen} />
    <Stack.Screen name="OutsideMedicine" component={OutsideMedicineScreen} />
    <Stack.Screen name="PastMedicine" component={PastMedicineScreen} />
    <Stack.Screen name="RecordExport" component={RecordExportScreen} />
  </Stack.Group>
);
