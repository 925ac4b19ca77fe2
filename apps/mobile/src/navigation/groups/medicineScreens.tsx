import { RecordExportScreen } from "../../screens/medicines/RecordExportScreen";
import { Stack } from "../stack";

export const medicineScreens = (
  <Stack.Group>
    <Stack.Screen name="RecordExport" component={RecordExportScreen} />
  </Stack.Group>
);
