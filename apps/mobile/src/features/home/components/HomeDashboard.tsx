import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { WORKLIST_TAG } from "../../../api/cacheTags";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useContentPadding } from "../../../components/layout/useContentPadding";
import { AppText } from "../../../components/primitives/AppText";
import { baseApi } from "../../../store/baseApi";
import { useAppDispatch } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { DocumentRow } from "../../documents/components/DocumentRow";
import { useDocumentList } from "../../documents/hooks/useDocumentList";
import { usePatientSearch } from "../../patients/hooks/usePatientSearch";
import { ConflictNotices } from "../../sync/components/ConflictNotices";
import { UnsyncedWorkNotice } from "../../sync/components/UnsyncedWorkNotice";
import { WorklistTiles } from "../../worklist/components/WorklistTiles";
import { NewDocumentCard } from "./NewDocumentCard";
import { NoDocumentsCard } from "./NoDocumentsCard";

const RECENT_DOCUMENT_COUNT = 10;

export function HomeDashboard(): ReactElement {
  const { t } = useTranslation("home");
  const dispatch = useAppDispatch();
  const contentPadding = useContentPadding();
  // The tabs and the wizard's picker make the same two queries, so they open offline unvisited.
  const { documents, query } = useDocumentList({});
  const { patients } = usePatientSearch("");
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isLoaded = query.currentData !== undefined;

  async function refreshDashboard(): Promise<void> {
    setIsRefreshing(true);
    dispatch(baseApi.util.invalidateTags([WORKLIST_TAG]));
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentPadding]}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshDashboard} />}
    >
      <ConflictNotices />
      <UnsyncedWorkNotice remindsOfUnfinished />
      <NewDocumentCard />
      <WorklistTiles />
      <View role="group" aria-label={t("recentDocuments.title")} style={styles.documents}>
        <AppText variant="cardTitle" role="heading">
          {t("recentDocuments.title")}
        </AppText>
        <StaleDataNotice subject={t("recentDocuments.subject")} query={query} />
        {documents.slice(0, RECENT_DOCUMENT_COUNT).map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {!isLoaded && <LoadStateCard subject={t("recentDocuments.subject")} query={query} />}
        {isLoaded && documents.length === 0 && (
          <NoDocumentsCard hasPatients={patients.length > 0} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  documents: { gap: 8 },
});
