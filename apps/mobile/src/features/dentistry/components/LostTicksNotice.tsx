import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { listRowsLosingTicks, toSignedRows } from "@rubrica/clinical/dentistry";
import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import type { Printout } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { describePlanRow } from "../describePlan";
import { useTreatmentPlans } from "../hooks/useTreatmentPlans";

type Props = { original: ClinicalDocument; body: DocumentBody; printout: Printout };

function listPrintedProcedures({ blocks }: Printout): string[] {
  const rows = blocks.flatMap((block) => (block.type === "table" ? block.rows : []));
  return rows.map(([, procedure = ""]) => procedure);
}

/** Names the done rows of the plan `original` that its correction, `body`, changes or drops. */
export function LostTicksNotice({ original, body, printout }: Props): ReactElement | null {
  const { t } = useTranslation("dentistry");
  const language = useLanguage();
  const { plans } = useTreatmentPlans(original.patientId);
  const plan = plans?.find(({ id }) => id === original.id);
  if (!plan) return null;

  const typedRows = body.type === "other" ? body.fields.rows : undefined;
  const rows = listRowsLosingTicks(plan, toSignedRows(typedRows, listPrintedProcedures(printout)));
  if (rows.length === 0) return null;

  return (
    <AlertCard
      tone="warning"
      title={t("lostTicks.title", { count: rows.length })}
      message={t("lostTicks.message")}
    >
      {rows.map((row, index) => (
        <AppText key={index} variant="label">
          {joinParts([
            row.procedure,
            describePlanRow(row, language),
            row.tick && t("row.doneOn", { date: formatShortDate(row.tick.date, language) }),
          ])}
        </AppText>
      ))}
    </AlertCard>
  );
}
