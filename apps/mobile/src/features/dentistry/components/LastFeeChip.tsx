import { findLastFee, type ProcedureFee } from "@rubrica/clinical/dentistry";
import { formatFee, hasValue, splitTeeth, type PlanRow } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";

const CURRENCY_PREFIX = /^\D+/;

type Props = { row: PlanRow; fees: ProcedureFee[]; onSelect: (fee: string) => void };

/** Offers the procedure's last fee while the row has none. */
export function LastFeeChip({ row, fees, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation("dentistry");
  const language = useLanguage();
  if (hasValue(row.fee) || !hasValue(row.procedure)) return null;
  const toothCount = splitTeeth(row.teeth).length;
  const lastFee = findLastFee(fees, row.procedure, toothCount);
  if (!lastFee) return null;

  const fee = formatFee(lastFee.feeCents, language);
  // A fee covers all of its row's teeth, so their number is stated wherever it is not just one.
  const statesToothCount = lastFee.toothCount > 0 && Math.max(lastFee.toothCount, toothCount) > 1;
  return (
    <Row>
      <Chip
        icon="time-outline"
        label={
          statesToothCount
            ? t("lastFee.forTeeth", { fee, count: lastFee.toothCount })
            : t("lastFee.label", { fee })
        }
        onPress={() => onSelect(fee.replace(CURRENCY_PREFIX, ""))}
      />
    </Row>
  );
}
