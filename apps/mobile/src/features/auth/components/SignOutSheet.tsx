import type { ReactElement } from "react";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { signOut } from "../signOut";

type Props = { onClose: () => void };

export function SignOutSheet({ onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Signing in again takes a connection, your password and an e-mailed code. Work that has not synced stays on this phone until you return."
      confirmLabel="Sign out"
      onConfirm={() => void dispatch(signOut())}
      onClose={onClose}
    />
  );
}
