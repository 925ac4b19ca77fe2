import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { colors, radii, sizes, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Row } from "../primitives/Row";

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

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  return (
    <Row
      role="status"
      aria-hidden={!isVisible}
      style={[styles.toast, type === "error" && styles.error]}
    >
      <Icon name={type === "error" ? "alert-circle" : "checkmark-circle"} color="textOnDark" />
      <AppText variant="label" color="textOnDark" style={styles.message}>
        {text1}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + sizes.tabBar + 2 * spacing.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    // It slides across the footer, where it must not take a tap.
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
