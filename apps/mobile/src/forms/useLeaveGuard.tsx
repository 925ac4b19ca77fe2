import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../components/sheets/ConfirmSheet";

type LeaveGuard = {
  /** Render this anywhere in the screen. */
  confirmationSheet: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
};

/** Asks before the back button or gesture discards unsaved input. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    confirmationSheet: blockedAction && (
      <ConfirmSheet
        isDestructive
        title={t("leaveGuard.title")}
        message={t("leaveGuard.message")}
        confirmLabel={t("actions.discard")}
        cancelLabel={t("actions.keepEditing")}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
