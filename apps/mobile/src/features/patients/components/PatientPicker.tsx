import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { IconButton } from "../../../components/buttons/IconButton";
import { SearchField } from "../../../components/fields/SearchField";
import { Row } from "../../../components/primitives/Row";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { usePatient } from "../hooks/usePatient";
import { PatientList } from "./PatientList";

type Props = { onSelect: (patient: Patient) => void };

/** Scrolls by itself. A patient who is added from here is selected when the form closes. */
export function PatientPicker({ onSelect }: Props): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation<MainNavigation>();
  const [searchText, setSearchText] = useState("");
  const [showsArchived, setShowsArchived] = useState(false);
  const [newPatientId, setNewPatientId] = useState<string | null>(null);
  const { patient: newPatient } = usePatient(useIsFocused() ? newPatientId : null);

  const selectNewPatient = useEffectEvent(() => {
    if (newPatient) onSelect(newPatient);
  });
  useEffect(() => selectNewPatient(), [newPatient?.id]);

  function addPatient(): void {
    const id = randomUUID();
    navigation.navigate("PatientForm", { newPatientId: id, returnOnSave: true });
    setNewPatientId(id);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.controls}>
        <Row>
          <SearchField
            grow
            label={t("picker.search")}
            placeholder={t("list.searchPlaceholder")}
            value={searchText}
            onChangeText={setSearchText}
          />
          <IconButton icon="person-add-outline" label={t("list.add")} onPress={addPatient} />
        </Row>
        {showsArchived && (
          <Chip
            isSelected
            role="checkbox"
            icon="close"
            label={t("picker.archived")}
            onPress={() => setShowsArchived(false)}
          />
        )}
      </View>
      <PatientList
        searchText={searchText}
        archived={showsArchived}
        onSelect={onSelect}
        onAdd={addPatient}
        onShowArchived={() => setShowsArchived(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
