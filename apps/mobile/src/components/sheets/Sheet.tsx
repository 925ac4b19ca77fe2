import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, spacing } from "../../theme";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";
import { Overlay } from "./Overlay";

const OPEN_ANIMATION = { duration: 180 };

/**
 * On a resize the library ignores a target position of 0, and one that equals the current position
 * even while it animates towards a stale one. A ratio, unlike a fixed gap, gives neither.
 */
const MAX_HEIGHT_RATIO = 0.94;

/** A sheet draws above every view, so a locked app hides the open ones through this context. */
export const SheetsHiddenContext = createContext(false);

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

type Props = {
  title: string;
  subtitle?: string;
  closeLabel?: string;
  onClose: () => void;
  /** For content with vertical gestures of its own. */
  disableContentDrag?: boolean;
  children: ReactNode;
};

/** Open while mounted. It holds choices, the PIN pad or a few fields; a longer form gets a screen. */
export function Sheet({
  title,
  subtitle,
  closeLabel,
  onClose,
  disableContentDrag,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isHidden = use(SheetsHiddenContext);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  useEffect(() => Keyboard.dismiss(), []);
  if (isHidden) return null;

  return (
    <Overlay label={title} onRequestClose={onClose}>
      {/* The sheet fits itself to its container, which the keyboard shortens. */}
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {/* An overlay is outside the app's gesture root. */}
        <GestureHandlerRootView
          style={styles.container}
          onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={SheetBackground}
            animationConfigs={OPEN_ANIMATION}
            topInset={insets.top}
            maxDynamicContentSize={(containerHeight - insets.top) * MAX_HEIGHT_RATIO}
            enablePanDownToClose
            enableContentPanningGesture={!disableContentDrag}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <Row>
                  <View style={styles.titles}>
                    <AppText variant="screenTitle" role="heading">
                      {title}
                    </AppText>
                    {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                  </View>
                  <IconButton
                    icon="close"
                    tone="neutral"
                    label={closeLabel ?? t("actions.close")}
                    onPress={onClose}
                  />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1 },
  background: {
    ...shadows.floating,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  titles: { flex: 1 },
});
