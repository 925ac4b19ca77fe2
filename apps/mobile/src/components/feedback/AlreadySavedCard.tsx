import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../api/errors";
import { AlertCard } from "./AlertCard";

type Props = { error: unknown; children: ReactNode };

/** For an error that passes `isUsedIdError`. `children` offer ways to store the correction. */
export function AlreadySavedCard({ error, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <AlertCard tone="warning" title={t("errors.alreadySaved")} message={getErrorMessage(error)}>
      {children}
    </AlertCard>
  );
}
