import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useIsOffline } from "../../../store/hooks";
import type { LinkSharing } from "../hooks/useShareLink";

type Props = { sharing: LinkSharing };

export function ShareLinkCard({ sharing }: Props): ReactElement {
  const { t } = useTranslation("delivery");
  const isOffline = useIsOffline();
  const { shareLink, isSharing, error } = sharing;
  return (
    <Card>
      <Button
        variant="tinted"
        icon="share-outline"
        label={t("shareLink.action")}
        isLoading={isSharing}
        disabled={isOffline}
        onPress={shareLink}
      />
      <AppText variant="secondary">{t("shareLink.hint")}</AppText>
      {!isOffline && <RequestErrorCard error={error} onRetry={shareLink} />}
    </Card>
  );
}
