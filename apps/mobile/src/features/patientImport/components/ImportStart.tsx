import { formatNumber, MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { MAX_IMPORT_ROW_COUNT } from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { StateCard } from "../../../components/feedback/StateCard";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline } from "../../../store/hooks";
import type { SpreadsheetProblem } from "../pickSpreadsheet";
import { RecentImports } from "./RecentImports";

const MAX_MEGABYTE_COUNT = Math.floor(MAX_FILE_BYTES / 1_000_000);

type Props = { problem: SpreadsheetProblem | null; onChooseFile: () => void };

export function ImportStart({ problem, onChooseFile }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const isOffline = useIsOffline();
  const limits = {
    rowCount: formatNumber(MAX_IMPORT_ROW_COUNT, useLanguage()),
    megabyteCount: MAX_MEGABYTE_COUNT,
  };
  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      footer={
        <>
          {problem && <AlertCard tone="danger" title={t(`problem.${problem}`, limits)} />}
          <Button
            icon="document-attach-outline"
            label={t("start.choose")}
            disabled={isOffline}
            onPress={onChooseFile}
          />
        </>
      }
    >
      {isOffline ? <AlertCard tone="warning" title={t("start.offline")} /> : <RecentImports />}
      <StateCard icon="grid-outline" title={t("start.title")} message={t("start.message")} />
      <Card>
        <AppText variant="overline" role="heading">
          {t("start.requiredTitle")}
        </AppText>
        <AppText>{t("start.required")}</AppText>
        <AppText variant="overline" role="heading">
          {t("start.optionalTitle")}
        </AppText>
        <AppText>{t("start.optional")}</AppText>
        <AppText variant="secondary">{t("start.limits", limits)}</AppText>
      </Card>
    </Screen>
  );
}
