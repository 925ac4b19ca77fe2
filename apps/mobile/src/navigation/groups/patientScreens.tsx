import { PatientFormScreen } from "../../screens/patients/PatientFormScreen";
import { Stack } from "../stack";

export const patientScreens = (
  <Stack.Group>
    <Stack.Screen name="PatientForm" component={PatientFormScreen} />
  </Stack.Group>
);
