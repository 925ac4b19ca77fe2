import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme";
import { useToastClearance } from "../feedback/toastClearance";
import { useContentPadding } from "./useContentPadding";

type Props = {
  header?: ReactNode;
  /** Laid out below the content and above the keyboard, so it covers nothing. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a PagedList. */
  disableScroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      {children}
    </View>
  );
}

export function Screen({
  header,
  footer,
  disableScroll,
  scrollRef,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {header}
      {disableScroll ? (
        <View style={styles.content}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.content}
          contentContainerStyle={[styles.scrollContent, contentPadding]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  scrollContent: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
