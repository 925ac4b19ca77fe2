import { ToothScreen } from "../../screens/dentistry/ToothScreen";
import { TreatmentPlanScreen } from "../../screens/dentistry/TreatmentPlanScreen";
import { Stack } from "../stack";

export const dentistryScreens = (
  <Stack.Group>
    <Stack.Screen name="TreatmentPlan" component={TreatmentPlanScreen} />
    <Stack.Screen name="Tooth" component={ToothScreen} />
  </Stack.Group>
);
