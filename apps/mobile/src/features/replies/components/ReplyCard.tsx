import { joinParts } from "@rubrica/clinical/common";
import { describeQuestion, type Reply } from "@rubrica/clinical/replies";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import { formatTimestamp } from "../../../utils/zonedTime";

export function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation("replies");
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const time = formatTimestamp(reply.receivedAt, utcOffsetMinutes, language);
  const textStyle = reply.struckDate !== null && styles.struck;
  return (
    <Card
      title={reply.senderName}
      subtitle={joinParts([reply.senderRegistration, t("screen.received", { time })], "\n")}
    >
      {reply.status === "accepted" && (
        <Row wrap>
          {!reply.struckDate && (
            <Badge tone="success" icon="checkmark" label={t("sender.inHistory")} />
          )}
          <Badge tone="warning" label={t("sender.unconfirmed")} />
        </Row>
      )}
      {reply.questionAnswers.map(({ question, text }) => (
        <View key={question} style={styles.section}>
          <AppText variant="secondary">{describeQuestion(question, language).wording}</AppText>
          <AppText selectable style={textStyle}>
            {text}
          </AppText>
        </View>
      ))}
      {reply.text ? (
        <View style={styles.section}>
          <AppText selectable style={textStyle}>
            {reply.text}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  struck: { textDecorationLine: "line-through" },
});
