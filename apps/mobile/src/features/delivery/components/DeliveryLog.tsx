import {
  CHANNEL_LABELS,
  describeFailure,
  formatDestination,
  MAX_WRONG_ANSWER_COUNT,
  type Channel,
  type Delivery,
} from "@rubrica/clinical/deliveries";
import type { ReactElement } from "react";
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

const CHANNEL_ICONS: Record<Channel, IconName> = {
  email: "mail-outline",
  sms: "chatbubble-outline",
};

const STATUS_BADGES: Record<Delivery["status"] | "unconfirmed", { label: string; tone: Tone }> = {
  queued: { label: "Sending", tone: "warning" },
  delivered: { label: "Delivered", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  unconfirmed: { label: "Not confirmed", tone: "warning" },
};

const ACCEPTANCE_NOTES: Record<Channel, string> = {
  email: "Accepted by the mail server.",
  sms: "Accepted by the SMS gateway.",
};

const LINK_NOTES = {
  locked: `Link locked after ${MAX_WRONG_ANSWER_COUNT} wrong answers.`,
  revoked: "Link turned off, because this contact was changed.",
};

function DeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const { channel, destination, status, error, linkStatus, createdAt, openedAt } = delivery;
  const isUnconfirmed = delivery.failureReason === "unconfirmed";
  const badge = STATUS_BADGES[isUnconfirmed ? "unconfirmed" : status];
  return (
    <Row role="listitem" alignTop>
      <IconTile icon={CHANNEL_ICONS[channel]} tone={badge.tone} size={36} />
      <View style={styles.details}>
        <Row wrap style={styles.heading}>
          <AppText variant="bodyStrong">{CHANNEL_LABELS[channel]}</AppText>
          <Badge {...badge} />
        </Row>
        <AppText variant="secondary" color="text">
          {formatDestination(channel, destination)}
        </AppText>
        <AppText variant="secondary">
          {formatTimestamp(createdAt, utcOffsetMinutes, language)}
        </AppText>
        {status === "delivered" && (
          <AppText variant="secondary">{ACCEPTANCE_NOTES[channel]}</AppText>
        )}
        {status === "failed" && (
          <>
            <AppText variant="label" color={isUnconfirmed ? "warning" : "danger"}>
              {describeFailure(delivery)}
            </AppText>
            <AppText variant="secondary">{error}</AppText>
          </>
        )}
        {openedAt ? (
          <AppText variant="label" color="success">
            Opened on {formatTimestamp(openedAt, utcOffsetMinutes, language)}
          </AppText>
        ) : null}
        {linkStatus !== "active" && (
          <AppText variant="label" color="warning">
            {LINK_NOTES[linkStatus]}
          </AppText>
        )}
      </View>
    </Row>
  );
}

type Props = { deliveries: Delivery[] };

export function DeliveryLog({ deliveries }: Props): ReactElement {
  return (
    <Card title="Delivery log">
      {deliveries.length === 0 ? (
        <AppText variant="secondary">No messages to the patient yet.</AppText>
      ) : (
        <View role="list" aria-label="Delivery log" style={styles.list}>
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
