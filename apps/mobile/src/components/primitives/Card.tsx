import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Row } from "./Row";

type Props = ViewProps & { title?: string; subtitle?: string; action?: ReactNode };

export function Card({
  title,
  subtitle,
  action,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title ? (
        <Row>
          <View style={styles.heading}>
            <AppText variant="cardTitle" role="heading">
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          {action}
        </Row>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  heading: { flex: 1 },
});
