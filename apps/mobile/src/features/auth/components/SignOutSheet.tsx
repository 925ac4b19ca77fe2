import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { signOut } from "../signOut";

type Props = { onClose: () => void };

function countUnsentFiles({ outbox }: RootState): number {
  return Object.values(outbox.items).flatMap((item) =>
    item.kind === "visit" ? item.content.visit.files : [],
  ).length;
}

export function SignOutSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const count = useAppSelector(countUnsentFiles);
  return (
    <ConfirmSheet
      isDestructive={count > 0}
      title={t("signOutSheet.title")}
      message={count > 0 ? t("signOutSheet.fileWarning", { count }) : t("signOutSheet.message")}
      confirmLabel={t("signOutSheet.confirm")}
      onConfirm={() => void dispatch(signOut())}
      onClose={onClose}
    />
  );
}
