import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { getErrorMessage } from "../api/errors";
import { colors, spacing } from "../theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { StateCard } from "./StateCard";

type Props = {
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
};

/** Shown while a query has no data: a spinner, or its error with Retry. */
export function LoadStateCard({ subject, query }: Props): ReactElement {
  if (query.error && !query.isFetching) {
    return (
      <StateCard
        icon="cloud-offline-outline"
        tone="danger"
        title={`Could not load ${subject}`}
        message={getErrorMessage(query.error)}
        action={{ label: "Retry", onPress: query.refetch }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <ActivityIndicator color={colors.primary} aria-label={`Loading ${subject}`} />
      <AppText variant="secondary">Loading {subject}…</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xl },
});
