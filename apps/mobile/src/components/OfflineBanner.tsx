import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsOffline } from "../store/hooks";
import { Badge } from "./Badge";

export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <View role="status" aria-live="polite">
      <Badge
        tone="warning"
        icon="cloud-offline-outline"
        label="You are offline. Showing saved data."
      />
    </View>
  );
}
