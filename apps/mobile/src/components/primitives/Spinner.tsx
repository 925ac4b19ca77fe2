import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { colors, type ColorName } from "../../theme";

/** `label` is the accessible name. */
type Props = { label?: string; color?: ColorName };

export function Spinner({ label, color = "primary" }: Props): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors[color]} aria-label={label ?? t("loading.working")} />;
}
