import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Card } from "../primitives/Card";

type Props = { title: string; children: ReactNode };

/** One card of divided rows under an upper-case heading. */
export function RowGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (row, index) =>
          row ? <View style={index > 0 && styles.divided}>{row}</View> : null,
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xxs, paddingHorizontal: 14 },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
