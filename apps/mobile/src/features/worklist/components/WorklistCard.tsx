import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Avatar } from "../../../components/primitives/Avatar";
import { Badge, type BadgeProps } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { spacing, type ColorName } from "../../../theme";

type Props = {
  patientName: string;
  description: string;
  /** Why the row needs attention. */
  remark: string;
  remarkColor?: ColorName;
  badge?: BadgeProps;
  onPress: () => void;
  /** The row's buttons. */
  children: ReactNode;
};

export function WorklistCard({
  patientName,
  description,
  remark,
  remarkColor = "textSecondary",
  badge,
  onPress,
  children,
}: Props): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeTextLayout();
  return (
    <Card role="article" style={styles.card}>
      <Touchable
        role="button"
        label={joinParts([patientName, description, remark, badge?.label], ", ")}
        onPress={() => onPress()}
        style={styles.summary}
      >
        {!isNarrow && <Avatar name={patientName} />}
        <View style={styles.text}>
          <AppText variant="item" numberOfLines={2}>
            {patientName}
          </AppText>
          <AppText variant="secondary" color="text" numberOfLines={4}>
            {description}
          </AppText>
          <AppText variant="secondary" color={remarkColor}>
            {remark}
          </AppText>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      <Row wrap={isLargeText}>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: spacing.xxs },
});
