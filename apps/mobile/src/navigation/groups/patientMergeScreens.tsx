import { ChooseDuplicateScreen } from "../../screens/patientMerge/ChooseDuplicateScreen";
import { MergePatientsScreen } from "../../screens/patientMerge/MergePatientsScreen";
import { UndoMergeScreen } from "../../screens/patientMerge/UndoMergeScreen";
import { Stack } from "../stack";

export const patientMergeScreens = (
  <Stack.Group>
    <Stack.Screen name="ChooseDuplicate" component={ChooseDuplicateScreen} />
    <Stack.Screen name="MergePatients" component={MergePatientsScreen} />
    <Stack.Screen name="UndoMerge" component={UndoMergeScreen} />
  </Stack.Group>
);
