import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/primitives/Badge";

export function PrivateBadge(): ReactElement {
  const { t } = useTranslation("conditions");
  return <Badge tone="warning" icon="lock-closed" label={t("fields.private")} />;
}
