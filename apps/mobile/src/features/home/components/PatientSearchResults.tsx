import { useNavigation } from "@react-navigation/native";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import type { MainNavigation } from "../../../types/navigation";
import { PatientList } from "../../patients/components/PatientList";

type Props = { searchText: string; onPatientOpened: () => void };

export function PatientSearchResults({ searchText, onPatientOpened }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  // The archive is searched for one text only, so that editing it returns to the active patients.
  const [archivedSearchText, setArchivedSearchText] = useState<string | null>(null);

  function openPatient({ id }: Patient): void {
    Keyboard.dismiss();
    navigation.navigate("PatientDetail", { patientId: id });
    onPatientOpened();
  }

  return (
    <PatientList
      searchText={searchText}
      archived={archivedSearchText === searchText}
      onSelect={openPatient}
      onAdd={() => navigation.navigate("PatientForm", {})}
      onShowArchived={() => setArchivedSearchText(searchText)}
    />
  );
}
