import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { FieldError } from "./FieldError";

export type FieldFrameProps = {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of a row. */
  grow?: boolean;
};

type Props = FieldFrameProps & { children: ReactNode };

export function FieldFrame({ label, hideLabel, hint, error, grow, children }: Props): ReactElement {
  return (
    <View style={[styles.frame, grow && styles.grow]}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  grow: { flex: 1, minWidth: 0 },
});
