import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, spacing } from "../../../theme";

type Props = {
  label: string;
  /** True for the copy that FlashList pins above the list, outside its content padding. */
  isPinned: boolean;
};

export function MonthHeading({ label, isPinned }: Props): ReactElement {
  return (
    <View style={[styles.heading, isPinned && styles.pinned]}>
      <AppText variant="overline" role="heading">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.xs, backgroundColor: colors.page },
  pinned: { marginHorizontal: spacing.lg },
});
