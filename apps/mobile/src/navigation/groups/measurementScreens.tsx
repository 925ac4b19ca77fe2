import { ValuesDetailScreen } from "../../screens/measurements/ValuesDetailScreen";
import { ValuesFormScreen } from "../../screens/measurements/ValuesFormScreen";
import { Stack } from "../stack";

export const measurementScreens = (
  <Stack.Group>
    <Stack.Screen name="ValuesForm" component={ValuesFormScreen} />
    <Stack.Screen name="ValuesDetail" component={ValuesDetailScreen} />
  </Stack.Group>
);
