import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { getErrorMessage, isRetryableError } from "../../api/errors";
import { useAppSelector, useIsOffline } from "../../store/hooks";
import { Button } from "../buttons/Button";
import { AlertCard } from "./AlertCard";

type Props = {
  /** Completes "Could not refresh …". */
  subject: string;
  query: { requestId?: string; currentData?: unknown; error?: unknown; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
};

/** Goes above cached data whose route answered with a server error. */
export function StaleDataNotice({ subject, query, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const fallback = useAppSelector(({ connectivity }) =>
    connectivity.fallbacks.find(({ requestId }) => requestId === query.requestId),
  );
  // With no stored response to fall back to, the query fails and keeps its data in memory.
  const hasFailedRefetch = query.currentData !== undefined && isRetryableError(query.error);
  const error = hasFailedRefetch ? query.error : fallback?.error;
  if (isOffline || !error) return null;
  return (
    <View style={style}>
      <AlertCard
        tone="danger"
        title={t("loading.refreshFailed", { subject })}
        message={t("loading.showingSaved", { reason: getErrorMessage(error) })}
      >
        <Button compact variant="outlined" label={t("actions.retry")} onPress={query.refetch} />
      </AlertCard>
    </View>
  );
}
