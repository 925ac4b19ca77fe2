import { skipToken } from "@reduxjs/toolkit/query/react";
import { splitDrugList } from "@rubrica/clinical/drugs";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useCheckDrugListQuery } from "../api";
import { ClinicalAlertCard } from "./ClinicalAlertCard";
import { NameListField, type NameList } from "./NameListField";
import { NoAlertsNote } from "./NoAlertsNote";
import { UncheckedNotices } from "./UncheckedNotices";

const EMPTY_LIST: NameList = { names: [], pendingText: "" };

export function DrugListCheck(): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const [drugs, setDrugs] = useState(EMPTY_LIST);
  const [allergies, setAllergies] = useState(EMPTY_LIST);
  // A single entry is checked too, since it can name several drugs.
  const canCheck = drugs.names.length > 0;
  const hasPair =
    canCheck && drugs.names.flatMap(splitDrugList).length + allergies.names.length > 1;
  const hasPendingText = `${drugs.pendingText}${allergies.pendingText}`.trim() !== "";
  const query = useCheckDrugListQuery(
    canCheck ? { drugs: drugs.names, allergies: allergies.names } : skipToken,
  );
  const report = query.currentData;

  return (
    <>
      <Card>
        <NameListField
          label={t("listCheck.drugs")}
          addLabel={t("listCheck.addDrug")}
          value={drugs}
          onChange={setDrugs}
        />
        <NameListField
          label={t("listCheck.allergies")}
          addLabel={t("listCheck.addAllergy")}
          value={allergies}
          onChange={setAllergies}
        />
        {hasPendingText && <AppText variant="secondary">{t("listCheck.pendingHint")}</AppText>}
        {!hasPair && !hasPendingText && !report?.alerts.length && (
          <AppText variant="secondary">{t("listCheck.emptyHint")}</AppText>
        )}
      </Card>
      {canCheck && !report && <LoadStateCard subject={t("listCheck.subject")} query={query} />}
      {report && (
        <>
          {report.alerts.map((alert) => (
            <ClinicalAlertCard key={alert.id} alert={alert} />
          ))}
          <UncheckedNotices names={report.unchecked} allergyTags={allergies.names} />
          {hasPair && !hasPendingText && <NoAlertsNote report={report} />}
        </>
      )}
    </>
  );
}
