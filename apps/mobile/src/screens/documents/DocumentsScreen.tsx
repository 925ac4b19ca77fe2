import { useNavigation } from "@react-navigation/native";
import type { DocumentFilters } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StateCard } from "../../components/StateCard";
import { ActiveFilterChips } from "../../features/documents/components/ActiveFilterChips";
import {
  DOCUMENT_TYPE_OPTIONS,
  DocumentFilterSheet,
} from "../../features/documents/components/DocumentFilterSheet";
import { DocumentRow } from "../../features/documents/components/DocumentRow";
import { useDocumentList } from "../../features/documents/hooks/useDocumentList";
import { useIsOffline } from "../../store/hooks";
import type { MainNavigation } from "../../types/navigation";

export function DocumentsScreen(): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const [filters, setFilters] = useState<DocumentFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isOffline = useIsOffline();
  // Offline, the filters apply to the cached pages of the whole list.
  const { documents, query } = useDocumentList(isOffline ? {} : filters, filters);
  const hasFilters = Object.values(filters).some(Boolean);

  const emptyState = hasFilters ? (
    <StateCard
      icon="funnel-outline"
      title="No documents match"
      message={
        isOffline
          ? "While you are offline, only documents saved on this phone are filtered."
          : "Try another status, type or period."
      }
      action={{ label: "Clear filters", onPress: () => setFilters({}) }}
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
