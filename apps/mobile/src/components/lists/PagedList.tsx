import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { LoadStateCard } from "../feedback/LoadStateCard";
import { RequestErrorCard } from "../feedback/RequestErrorCard";
import { StaleDataNotice } from "../feedback/StaleDataNotice";
import { useContentPadding } from "../layout/useContentPadding";
import { Spinner } from "../primitives/Spinner";
import { VisibilityTrackingList } from "./VisibilityTrackingList";

/** Points drawn beyond the viewport. */
const DRAW_DISTANCE = 250;
const DRAW_DISTANCE_DELAY_MS = 500;

/** The part of an RTK Query infinite-query result that the list reads. */
export type PagedQuery = {
  requestId?: string;
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type Props<Item> = Omit<FlashListProps<Item>, "ListHeaderComponent"> & {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery;
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  emptyState: ReactElement;
  ListHeaderComponent?: ReactElement | null;
};

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function PagedList<Item extends { id: string }>({
  query,
  subject,
  emptyState,
  ListHeaderComponent: header,
  ...listProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [drawDistance, setDrawDistance] = useState(0);

  // Rows beyond the viewport would delay the first paint, so they mount after the screen opens.
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DRAW_DISTANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (!listProps.data?.length) return null;
    if (query.isFetching) {
      return query.hasNextPage ? <Spinner label={t("loading.more")} /> : null;
    }
    return (
      <RequestErrorCard
        error={query.error}
        onRetry={query.hasNextPage ? loadNextPage : query.refetch}
      />
    );
  }

  return (
    <VisibilityTrackingList
      keyExtractor={(item) => item.id}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {/* The footer shows `query.error`, which may be that of a later page. */}
          <StaleDataNotice
            subject={subject}
            query={{ ...query, error: undefined }}
            style={styles.notice}
          />
          {header}
        </>
      }
      ListEmptyComponent={
        query.currentData ? emptyState : <LoadStateCard subject={subject} query={query} />
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: 8 },
  notice: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
