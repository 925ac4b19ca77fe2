import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PatientList } from "../../features/patients/components/PatientList";
import { spacing } from "../../theme";
import type { MainNavigation } from "../../types/navigation";

const ARCHIVE_OPTIONS = [
  { value: false, label: "Active" },
  { value: true, label: "Archived" },
];

export function PatientsScreen(): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const [searchText, setSearchText] = useState("");
  const [showsArchived, setShowsArchived] = useState(false);

  function addPatient(): void {
    navigation.navigate("PatientForm", {});
  }

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          hideBack
          title="Patients"
          subtitle="Records and history"
          action={<IconButton icon="add" label="Add patient" onPress={addPatient} />}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label="Search by name or tax ID"
          placeholder="Name or tax ID"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChoiceChips
          hideLabel
          label="Patients to show"
          options={ARCHIVE_OPTIONS}
          value={showsArchived}
          onChange={setShowsArchived}
        />
      </View>
      <PatientList
        searchText={searchText}
        archived={showsArchived}
        onSelect={(patient) => navigation.navigate("PatientDetail", { patientId: patient.id })}
        onAdd={addPatient}
        onShowArchived={() => setShowsArchived(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
