import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { HomeDashboard } from "../../features/home/components/HomeDashboard";
import { HomeHeader } from "../../features/home/components/HomeHeader";
import { PatientSearchResults } from "../../features/home/components/PatientSearchResults";
import { spacing } from "../../theme";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const [searchText, setSearchText] = useState("");

  return (
    <Screen disableScroll header={<HomeHeader />}>
      <View style={styles.search}>
        <SearchField label={t("screen.search")} value={searchText} onChangeText={setSearchText} />
      </View>
      {searchText.trim() ? (
        <PatientSearchResults searchText={searchText} onPatientOpened={() => setSearchText("")} />
      ) : (
        <HomeDashboard />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
