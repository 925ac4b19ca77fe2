import { DecisionSupportScreen } from "../../screens/decisionSupport/DecisionSupportScreen";
import { Stack } from "../stack";

export const decisionSupportScreens = (
  <Stack.Group>
    <Stack.Screen name="DecisionSupport" component={DecisionSupportScreen} />
  </Stack.Group>
);
