import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme";

type Props = { children: ReactNode };

/** One row of chips that scrolls sideways. Tapping a chip leaves the keyboard open. */
export function ChipScroller({ children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs },
});
