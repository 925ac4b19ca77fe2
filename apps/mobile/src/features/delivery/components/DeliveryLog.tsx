import {
  CHANNEL_LABELS,
  describeFailure,
  formatDestination,
  MAX_WRONG_ANSWER_COUNT,
  type Delivery,
} from "@rubrica/clinical/deliveries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import type { IconName } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { spacing, type Tone } from "../../../theme";
import { formatTimestamp } from "../../../utils/zonedTime";
import { RevokeLinkButton } from "./RevokeLinkButton";

const CHANNEL_ICONS: Record<Delivery["channel"], IconName> = {
  email: "mail-outline",
  sms: "chatbubble-outline",
  share: "share-outline",
};

const STATUS_TONES: Record<Delivery["status"] | "unconfirmed", Tone> = {
  queued: "warning",
  delivered: "success",
  failed: "danger",
  shared: "neutral",
  unconfirmed: "warning",
};

function DeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation("delivery");
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const { channel, destination, status, error, linkStatus, createdAt, openedAt, documentCount } =
    delivery;
  const isShared = channel === "share";
  const isUnconfirmed = delivery.failureReason === "unconfirmed";
  const displayedStatus = isUnconfirmed ? "unconfirmed" : status;
  const tone = STATUS_TONES[displayedStatus];
  return (
    <Row role="listitem" alignTop>
      <IconTile icon={CHANNEL_ICONS[channel]} tone={tone} size={36} />
      <View style={styles.details}>
        <Row wrap style={styles.heading}>
          <AppText variant="bodyStrong">{CHANNEL_LABELS[channel]}</AppText>
          <Badge label={t(`status.${displayedStatus}`)} tone={tone} />
        </Row>
        <AppText variant="secondary" color="text">
          {isShared ? t("log.shared") : formatDestination(channel, destination)}
        </AppText>
        <AppText variant="secondary">
          {formatTimestamp(createdAt, utcOffsetMinutes, language)}
        </AppText>
        {documentCount > 1 && (
          <AppText variant="secondary">
            {t("log.otherDocuments", { count: documentCount - 1 })}
          </AppText>
        )}
        {status === "delivered" && !isShared && (
          <AppText variant="secondary">{t(`acceptance.${channel}`)}</AppText>
        )}
        {status === "failed" && (
          <>
            <AppText variant="label" color={isUnconfirmed ? "warning" : "danger"}>
              {describeFailure(delivery, language)}
            </AppText>
            <AppText variant="secondary">{error}</AppText>
          </>
        )}
        {openedAt ? (
          <AppText variant="label" color="success">
            {t("log.opened", { time: formatTimestamp(openedAt, utcOffsetMinutes, language) })}
          </AppText>
        ) : null}
        {linkStatus !== "active" && (
          <AppText variant="label" color="warning">
            {isShared && linkStatus === "revoked"
              ? t("revocation.done")
              : t(`linkStatus.${linkStatus}`, { answerCount: MAX_WRONG_ANSWER_COUNT })}
          </AppText>
        )}
        {isShared && linkStatus === "active" && (
          <Row>
            <RevokeLinkButton delivery={delivery} />
          </Row>
        )}
      </View>
    </Row>
  );
}

type Props = { deliveries: Delivery[] };

export function DeliveryLog({ deliveries }: Props): ReactElement {
  const { t } = useTranslation("delivery");
  return (
    <Card title={t("log.title")}>
      {deliveries.length === 0 ? (
        <AppText variant="secondary">{t("log.empty")}</AppText>
      ) : (
        <View role="list" aria-label={t("log.title")} style={styles.list}>
          {[...deliveries].reverse().map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  heading: { justifyContent: "space-between" },
});
