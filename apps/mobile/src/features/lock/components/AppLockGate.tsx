import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SheetsHiddenContext } from "../../../components/Sheet";
import { useAppLock } from "../hooks/useAppLock";
import { LockScreen } from "./LockScreen";

type Props = { children: ReactNode };

/** Keeps `children` mounted while locked, so that open forms and the sync keep their state. */
export function AppLockGate({ children }: Props): ReactElement {
  const { isLocked, unlockApp } = useAppLock();
  return (
    <>
      <View style={[styles.content, isLocked && styles.hidden]}>
        <SheetsHiddenContext value={isLocked}>{children}</SheetsHiddenContext>
      </View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: "none" },
});
