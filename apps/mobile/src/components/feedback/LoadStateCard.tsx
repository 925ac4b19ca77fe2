import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../api/errors";
import { spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Card } from "../primitives/Card";
import { Spinner } from "../primitives/Spinner";
import { StateCard } from "./StateCard";

export type LoadQuery = { error?: unknown; isFetching: boolean; refetch: () => unknown };

type Props = {
  /** A lower-case noun phrase, with its article. It completes "Loading …" and "Could not load …". */
  subject: string;
  query: LoadQuery;
};

/** Shown while a query has no data: a spinner, or its error with Retry. */
export function LoadStateCard({ subject, query }: Props): ReactElement {
  const { t } = useTranslation();
  if (query.error && !query.isFetching) {
    return (
      <StateCard
        icon="cloud-offline-outline"
        tone="danger"
        title={t("loading.failed", { subject })}
        message={getErrorMessage(query.error)}
        action={{ label: t("actions.retry"), onPress: query.refetch }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Spinner label={t("loading.name", { subject })} />
      <AppText variant="secondary">{t("loading.progress", { subject })}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xl },
});
