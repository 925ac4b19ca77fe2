import type { RuleSummary } from "@rubrica/clinical/alerts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Row } from "../../../components/primitives/Row";
import { colors, spacing } from "../../../theme";
import { SEVERITY_STYLES } from "../severityStyles";

type Props = { title: string; rules: RuleSummary[] };

export function RuleList({ title, rules }: Props): ReactElement {
  return (
    <>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {rules.length === 0 && (
        <AppText variant="secondary">
          Rubrica has no rules here. The label may still list some.
        </AppText>
      )}
      {rules.map((rule) => (
        <View key={rule.message} style={styles.rule}>
          <Row alignTop>
            <AppText variant="bodyStrong" style={styles.counterparts}>
              {rule.counterparts.join(", ")}
            </AppText>
            <Badge {...SEVERITY_STYLES[rule.severity]} />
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
