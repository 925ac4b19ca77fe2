import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { signOut } from "../signOut";

type Props = { onClose: () => void };

export function SignOutSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={t("signOutSheet.title")}
      message={t("signOutSheet.message")}
      confirmLabel={t("signOutSheet.confirm")}
      onConfirm={() => void dispatch(signOut())}
      onClose={onClose}
    />
  );
}
