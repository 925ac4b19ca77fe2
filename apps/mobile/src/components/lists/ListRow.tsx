import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { useIsLargeTextLayout } from "../layout/useIsLargeTextLayout";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";

type Props = {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** One more line under the subtitle. */
  detail?: string;
  /** Left out with large text, which needs its width. */
  leading?: ReactNode;
  /** Replaces the chevron. Give its text as `trailingLabel`, for screen readers. */
  trailing?: ReactNode;
  trailingLabel?: string;
  /** Omits the card, for a row inside a RowGroup, Card or Sheet. */
  flat?: boolean;
};

export function ListRow({
  title,
  onPress,
  subtitle,
  detail,
  leading,
  trailing,
  trailingLabel,
  flat,
}: Props): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const lineCount = isLargeText ? 4 : 2;
  return (
    <Touchable
      role="button"
      label={joinParts([title, subtitle, trailingLabel, detail], ", ")}
      onPress={() => onPress()}
      style={[styles.row, !flat && styles.card]}
    >
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="item" numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="secondary" color="text" numberOfLines={isLargeText ? 2 : 1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: spacing.sm },
  card: {
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: spacing.xxs },
});
