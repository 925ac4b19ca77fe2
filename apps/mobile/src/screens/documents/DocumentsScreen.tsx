import { useNavigation } from "@react-navigation/native";
import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { DocumentFilters } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { StateCard } from "../../components/feedback/StateCard";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PagedList } from "../../components/lists/PagedList";
import { ActiveFilterChips } from "../../features/documents/components/ActiveFilterChips";
import {
  DOCUMENT_TYPE_OPTIONS,
  DocumentFilterSheet,
} from "../../features/documents/components/DocumentFilterSheet";
import { DocumentRow } from "../../features/documents/components/DocumentRow";
import { useDocumentList } from "../../features/documents/hooks/useDocumentList";
import { useIsOffline } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainNavigation } from "../../types/navigation";

export function DocumentsScreen(): ReactElement {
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

  function clearSearchAndFilters(): void {
    setSearchText("");
    setFilters({});
  }

  const emptyState =
    hasFilters || q ? (
      <StateCard
        icon="funnel-outline"
        title="No documents match"
        message={
          isOffline
            ? "While you are offline, only the names, titles and summaries saved on this phone are searched."
            : "Try another word, status, type or period."
        }
        action={{
          label: hasFilters ? "Clear filters" : "Show all documents",
          onPress: clearSearchAndFilters,
        }}
      />
    ) : (
      <StateCard
        icon="document-text-outline"
        title="Nothing issued yet"
        message="Your drafts and issued documents appear here."
        action={{
          label: "Write a document",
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
          title="Documents"
          subtitle="Newest first"
          action={
            <Button
              compact
              variant="tinted"
              icon="options-outline"
              label="Filters"
              onPress={() => setIsFilterSheetOpen(true)}
            />
          }
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label="Search documents"
          placeholder="Patient, drug, title or code"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={query}
        subject="documents"
        data={documents}
        renderItem={({ item }) => <DocumentRow document={item} />}
        ListHeaderComponent={
          hasFilters ? (
            <ActiveFilterChips
              filters={filters}
              typeOptions={DOCUMENT_TYPE_OPTIONS}
              onChange={setFilters}
            />
          ) : null
        }
        emptyState={emptyState}
      />
      {isFilterSheetOpen && (
        <DocumentFilterSheet
          filters={filters}
          typeOptions={DOCUMENT_TYPE_OPTIONS}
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
