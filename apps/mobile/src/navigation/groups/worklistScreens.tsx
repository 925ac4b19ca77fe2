import { WorklistScreen } from "../../screens/worklist/WorklistScreen";
import { Stack } from "../stack";

export const worklistScreens = <Stack.Screen name="Worklist" component={WorklistScreen} />;
