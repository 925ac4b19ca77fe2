import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Row } from "../../components/primitives/Row";
import { PatientList } from "../../features/patients/components/PatientList";
import { spacing } from "../../theme";
import type { MainNavigation } from "../../types/navigation";

export function PatientsScreen(): ReactElement {
  const { t } = useTranslation(["patients", "patientImport", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const [searchText, setSearchText] = useState("");
  const [showsArchived, setShowsArchived] = useState(false);
  const archiveOptions = [
    { value: false, label: t("list.active") },
    { value: true, label: t("list.archived") },
  ];

  function addPatient(): void {
    navigation.navigate("PatientForm", {});
  }

  function openImport(): void {
    navigation.navigate("PatientImport");
  }

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          hideBack
          title={t("common:tabs.Patients")}
          subtitle={t("list.subtitle")}
          action={<IconButton icon="add" label={t("list.add")} onPress={addPatient} />}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label={t("list.search")}
          placeholder={t("list.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row wrap style={styles.filterRow}>
          <ChoiceChips
            hideLabel
            label={t("list.filter")}
            options={archiveOptions}
            value={showsArchived}
            onChange={setShowsArchived}
          />
          <Button
            compact
            variant="link"
            label={t("patientImport:entry.short")}
            accessibleName={t("patientImport:title")}
            onPress={openImport}
          />
        </Row>
      </View>
      <PatientList
        searchText={searchText}
        archived={showsArchived}
        onSelect={(patient) => navigation.navigate("PatientDetail", { patientId: patient.id })}
        onAdd={addPatient}
        onShowArchived={() => setShowsArchived(true)}
        emptyAction={{ label: t("patientImport:entry.fromSpreadsheet"), onPress: openImport }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  filterRow: { justifyContent: "space-between" },
});
