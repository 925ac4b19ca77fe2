import type { SessionSummary } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { IconTile } from "../../../components/primitives/IconTile";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { formatTimestamp } from "../../../utils/zonedTime";

type Props = { session: SessionSummary; onSignOut: () => void };

export function SignedInPhoneCard({ session, onSignOut }: Props): ReactElement {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const { isCurrent, createdAt, lastOpenedAt } = session;
  const name = session.deviceName ?? t("phones.unknownModel");
  return (
    <Card>
      <Row alignTop>
        <IconTile icon="phone-portrait-outline" tone={isCurrent ? "primary" : "neutral"} />
        <View style={styles.text}>
          <Row style={styles.title}>
            <AppText variant="item" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {isCurrent && <Badge tone="success" label={t("phones.current")} />}
          </Row>
          <AppText variant="secondary">
            {t("phones.signedInAt", {
              timestamp: formatTimestamp(createdAt, utcOffsetMinutes, language),
            })}
          </AppText>
          {!isCurrent && lastOpenedAt ? (
            <AppText variant="secondary">
              {t("phones.lastOpenedAt", {
                timestamp: formatTimestamp(lastOpenedAt, utcOffsetMinutes, language),
              })}
            </AppText>
          ) : null}
        </View>
      </Row>
      <Button
        compact
        variant={isCurrent ? "outlined" : "dangerTinted"}
        icon="log-out-outline"
        label={t("phones.signOut")}
        accessibleName={isCurrent ? t("phones.signOutCurrent") : t("phones.signOutOther", { name })}
        onPress={onSignOut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  title: { flexWrap: "wrap", justifyContent: "space-between" },
  name: { flexShrink: 1 },
});
