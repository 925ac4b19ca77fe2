import { ComparePatientsScreen } from "../../screens/sync/ComparePatientsScreen";
import { MoveWorkScreen } from "../../screens/sync/MoveWorkScreen";
import { UnsyncedWorkScreen } from "../../screens/sync/UnsyncedWorkScreen";
import { Stack } from "../stack";

export const syncScreens = (
  <Stack.Group>
    <Stack.Screen name="UnsyncedWork" component={UnsyncedWorkScreen} />
    <Stack.Screen name="MoveWork" component={MoveWorkScreen} />
    <Stack.Screen name="ComparePatients" component={ComparePatientsScreen} />
  </Stack.Group>
);
