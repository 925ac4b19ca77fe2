import { useState, type ReactElement } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Row } from "../primitives/Row";
import { useTotalToastClearance } from "./toastClearance";

type ToastType = "success" | "error";

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, error: 6000 };

/** Set while toasts are paused. */
let pause: { lastErrorMessage: string | null } | null = null;

/** Hides the visible toast. Later ones are neither shown nor announced until `resumeToasts`. */
export function pauseToasts(): void {
  pause ??= { lastErrorMessage: null };
  Toast.hide();
}

/** Returns the last error message that the pause withheld. */
export function resumeToasts(): string | null {
  const message = pause?.lastErrorMessage ?? null;
  pause = null;
  return message;
}

export function showToast(message: string, type: ToastType = "success"): void {
  if (pause) {
    if (type === "error") pause.lastErrorMessage = message;
    return;
  }
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/**
 * The library fixes a toast's offset when it is shown, which is often just before another screen
 * opens. So the toast sits at the bottom of a frame, and the frame follows the focused screen.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useTotalToastClearance();
  const [toastHeight, setToastHeight] = useState(0);

  function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
    return (
      <Row
        role="status"
        aria-hidden={!isVisible}
        onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
        style={[styles.toast, type === "error" && styles.error]}
      >
        <Icon name={type === "error" ? "alert-circle" : "checkmark-circle"} color="textOnDark" />
        <AppText variant="label" color="textOnDark" style={styles.message}>
          {text1}
        </AppText>
      </Row>
    );
  }

  const frameStyle =
    clearance === "top"
      ? { height: insets.top + toastHeight + 2 * spacing.sm }
      : { flex: 1, marginBottom: Math.max(clearance, insets.bottom) };

  return (
    // It rises with the keyboard exactly as a screen's footer does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      <View style={[styles.frame, frameStyle]}>
        <Toast
          config={{ success: renderToast, error: renderToast }}
          position="bottom"
          bottomOffset={spacing.sm}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: "none" },
  // The toast slides in from behind the footer, and not across it.
  frame: { overflow: "hidden" },
  toast: {
    pointerEvents: "none",
    maxWidth: "90%",
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    backgroundColor: colors.featureCard,
    borderRadius: radii.tile,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
});
