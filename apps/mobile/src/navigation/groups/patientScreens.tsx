import { ConditionFormScreen } from "../../screens/conditions/ConditionFormScreen";
import { ConditionsScreen } from "../../screens/conditions/ConditionsScreen";
import { PatientImportScreen } from "../../screens/patientImport/PatientImportScreen";
import { NoteAmendmentScreen } from "../../screens/patients/NoteAmendmentScreen";
import { NoteDetailScreen } from "../../screens/patients/NoteDetailScreen";
import { NoteFormScreen } from "../../screens/patients/NoteFormScreen";
import { PatientDetailScreen } from "../../screens/patients/PatientDetailScreen";
import { PatientFormScreen } from "../../screens/patients/PatientFormScreen";
import { Stack } from "../stack";

export const patientScreens = (
  <Stack.Group>
    <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
    <Stack.Screen name="PatientForm" component={PatientFormScreen} />
    <Stack.Screen name="PatientImport" component={PatientImportScreen} />
    <Stack.Screen name="Conditions" component={ConditionsScreen} />
    <Stack.Screen name="ConditionForm" component={ConditionFormScreen} />
    <Stack.Screen name="NoteForm" component={NoteFormScreen} />
    <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
    <Stack.Screen name="NoteAmendment" component={NoteAmendmentScreen} />
  </Stack.Group>
);
