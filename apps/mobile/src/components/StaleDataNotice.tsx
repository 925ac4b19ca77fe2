import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useAppSelector } from "../store/hooks";
import { AlertCard } from "./AlertCard";
import { Button } from "./Button";

type Props = {
  /** Completes "Could not update …". */
  subject: string;
  query: { requestId?: string; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
};

/** Goes above cached data whose route answered with a server error. */
export function StaleDataNotice({ subject, query, style }: Props): ReactElement | null {
  const error = useAppSelector(({ connectivity: { isOffline, fallbacks } }) =>
    isOffline ? undefined : fallbacks.find(({ requestId }) => requestId === query.requestId)?.error,
  );
  if (!error) return null;
  return (
    <View style={style}>
      <AlertCard
        tone="danger"
        title={`Could not update ${subject}`}
        message={`Showing saved data. ${error.message}`}
      >
        <Button compact variant="outlined" label="Retry" onPress={query.refetch} />
      </AlertCard>
    </View>
  );
}
