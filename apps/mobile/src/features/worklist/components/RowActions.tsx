import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";

export type RowDismissal = {
  isDismissed: boolean;
  isPending: boolean;
  /** Dismisses the row, or restores a dismissed one. */
  toggleDismissal: () => void;
};

type Props = {
  /** Tells this row's buttons from the other rows', for a screen reader. */
  rowName: string;
  action: { label: string; onPress: () => void; isLoading?: boolean };
  dismissal: RowDismissal;
  /** Replaces both "Dismiss" and "Dismissed". */
  dismissalLabel?: string;
};

export function RowActions({ rowName, action, dismissal, dismissalLabel }: Props): ReactElement {
  const { t } = useTranslation("worklist");
  const { isDismissed, isPending, toggleDismissal } = dismissal;
  const dismissLabel = dismissalLabel ?? t("row.dismiss");

  // Undo is not where Dismiss was, so that a double tap does not restore the row.
  if (isDismissed) {
    return (
      <>
        <Button
          compact
          variant="outlined"
          icon="arrow-undo-outline"
          label={t("row.undo")}
          accessibleName={`${t("row.undo")}, ${rowName}`}
          isLoading={isPending}
          onPress={toggleDismissal}
        />
        <AppText variant="label" color="textSecondary" style={styles.outcome}>
          {dismissalLabel ?? t("row.dismissed")}
        </AppText>
      </>
    );
  }
  return (
    <>
      <Button
        {...action}
        grow
        compact
        variant="tinted"
        accessibleName={`${action.label}, ${rowName}`}
        disabled={isPending}
      />
      <Button
        grow
        compact
        variant="outlined"
        label={dismissLabel}
        accessibleName={`${dismissLabel}, ${rowName}`}
        isLoading={isPending}
        onPress={toggleDismissal}
      />
    </>
  );
}

const styles = StyleSheet.create({ outcome: { flex: 1, textAlign: "right" } });
