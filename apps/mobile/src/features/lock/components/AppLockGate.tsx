import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { pauseToasts, resumeToasts, showToast } from "../../../components/feedback/Toast";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import { useAppLock } from "../hooks/useAppLock";
import { AppSwitcherCover } from "./AppSwitcherCover";
import { LockScreen } from "./LockScreen";

type Props = { children: ReactNode };

/** Keeps `children` mounted while locked, so that open forms and the sync keep their state. */
export function AppLockGate({ children }: Props): ReactElement {
  const { isLocked, unlockApp } = useAppLock();

  useLayoutEffect(() => {
    if (!isLocked) return;
    pauseToasts();
    // A sign-out from the lock screen drops the withheld message, which may name a patient.
    return () => void resumeToasts();
  }, [isLocked]);

  function handleUnlock(): void {
    unlockApp();
    const withheldError = resumeToasts();
    if (withheldError) showToast(withheldError, "error");
  }

  return (
    <>
      {/* Never flattened, so that locking does not move the native stack to another parent. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.covered]}
      >
        <SheetsHiddenContext value={isLocked}>{children}</SheetsHiddenContext>
      </View>
      {isLocked && <LockScreen onUnlock={handleUnlock} />}
      <AppSwitcherCover />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // With `display: "none"`, iOS unmounts the native views and the stack reports a pop.
  covered: { opacity: 0, pointerEvents: "none", visibility: "hidden" },
});
