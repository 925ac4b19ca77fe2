import { useNavigation } from "@react-navigation/native";
import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { DocumentFilters } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { StateCard } from "../../components/feedback/StateCard";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PagedList } from "../../components/lists/PagedList";
import { ActiveFilterChips } from "../../features/documents/components/ActiveFilterChips";
import {
  DocumentFilterSheet,
  listDocumentTypeOptions,
} from "../../features/documents/components/DocumentFilterSheet";
import { DocumentRow } from "../../features/documents/components/DocumentRow";
import { useDocumentList } from "../../features/documents/hooks/useDocumentList";
import { useLanguage } from "../../i18n/language";
import { useIsOffline } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainNavigation } from "../../types/navigation";

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation("documents");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const [filters, setFilters] = useState<DocumentFilters>({});
  const [searchText, setSearchText] = useState("");
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isOffline = useIsOffline();
  const q = searchText.trim().slice(0, MAX_FIELD_LENGTH);
  const listFilters = q ? { ...filters, q } : filters;
  // Offline, the filters apply to the cached pages of the whole list.
  const { documents, query } = useDocumentList(isOffline ? {} : listFilters, listFilters);
  const hasFilters = Object.values(filters).some(Boolean);
  const typeOptions = listDocumentTypeOptions(language);

  function clearSearchAndFilters(): void {
    setSearchText("");
    setFilters({});
  }

  const emptyState =
    hasFilters || q ? (
      <StateCard
        icon="funnel-outline"
        title={t("noMatch.title")}
        message={isOffline ? t("noMatch.offlineMessage") : t("noMatch.message")}
        action={{
          label: hasFilters ? t("noMatch.clearFilters") : t("noMatch.showAll"),
          onPress: clearSearchAndFilters,
        }}
      />
    ) : (
      <StateCard
        icon="document-text-outline"
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("empty.action"),
          onPress: () => navigation.navigate("DocumentWizard", {}),
        }}
      />
    );

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          hideBack
          title={t("screen.title")}
          subtitle={t("screen.subtitle")}
          action={
            <Button
              compact
              variant="tinted"
              icon="options-outline"
              label={t("filters.title")}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          }
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t("screen.search")}
          placeholder={t("screen.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={query}
        subject={t("screen.subject")}
        data={documents}
        renderItem={({ item }) => <DocumentRow document={item} />}
        ListHeaderComponent={
          hasFilters ? (
            <ActiveFilterChips filters={filters} typeOptions={typeOptions} onChange={setFilters} />
          ) : null
        }
        emptyState={emptyState}
      />
      {isFilterSheetOpen && (
        <DocumentFilterSheet
          filters={filters}
          typeOptions={typeOptions}
          onApply={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
