import type { RuleSummary } from "@rubrica/clinical/alerts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Row } from "../../../components/primitives/Row";
import { colors, spacing } from "../../../theme";
import { SEVERITY_TONES } from "../severityTones";

type Props = { title: string; rules: RuleSummary[] };

export function RuleList({ title, rules }: Props): ReactElement {
  const { t } = useTranslation("decisionSupport");
  return (
    <>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {rules.length === 0 && <AppText variant="secondary">{t("rules.none")}</AppText>}
      {rules.map((rule) => (
        <View key={rule.message} style={styles.rule}>
          <Row alignTop>
            <AppText variant="bodyStrong" style={styles.counterparts}>
              {rule.counterparts.join(", ")}
            </AppText>
            <Badge label={t(`severity.${rule.severity}`)} tone={SEVERITY_TONES[rule.severity]} />
          </Row>
          <AppText variant="secondary">{rule.message}</AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  rule: {
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  counterparts: { flex: 1 },
});
