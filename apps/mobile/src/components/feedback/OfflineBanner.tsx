import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOffline } from "../../store/hooks";
import { Badge } from "../primitives/Badge";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View role="status" aria-live="polite">
      <Badge tone="warning" icon="cloud-offline-outline" label={t("loading.offline")} />
    </View>
  );
}
