import { getDisplayName } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../../components/fields/ChoiceChips";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConnectionRequiredCard } from "../../features/patientMerge/components/ConnectionRequiredCard";
import { DuplicateList } from "../../features/patientMerge/components/DuplicateList";
import { PatientLoader } from "../../features/patients/components/PatientLoader";
import { useIsOffline } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";

export function ChooseDuplicateScreen({ route }: MainScreenProps<"ChooseDuplicate">): ReactElement {
  const { t } = useTranslation(["patientMerge", "patients"]);
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState("");
  const [showsArchived, setShowsArchived] = useState(false);

  const controls = (
    <View style={styles.controls}>
      <SearchField
        label={t("choose.search")}
        placeholder={t("patients:list.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChoiceChips
        hideLabel
        label={t("patients:list.filter")}
        options={[
          { value: false, label: t("patients:list.active") },
          { value: true, label: t("patients:list.archived") },
        ]}
        value={showsArchived}
        onChange={setShowsArchived}
      />
    </View>
  );

  return (
    <PatientLoader patientId={route.params.patientId} title={t("title")}>
      {(patient) => (
        <Screen
          disableScroll={!isOffline}
          header={<ScreenHeader title={t("title")} subtitle={getDisplayName(patient)} />}
        >
          {isOffline ? (
            <ConnectionRequiredCard />
          ) : (
            <>
              {controls}
              <DuplicateList patient={patient} searchText={searchText} archived={showsArchived} />
            </>
          )}
        </Screen>
      )}
    </PatientLoader>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
