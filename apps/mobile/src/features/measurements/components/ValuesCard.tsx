import { formatLongDate, formatShortDate } from "@rubrica/clinical/common";
import type { MeasurementHistoryEntry } from "@rubrica/clinical/history";
import { findStrikeDate, formatDerivation } from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useMeasurementSeries } from "../hooks/useMeasurementSeries";
import { StrikeButton } from "./StrikeButton";
import { ValueRow } from "./ValueRow";

type Props = { patientId: string; entry: MeasurementHistoryEntry; canStrike: boolean };

/** An entry's values, then the BMI and eGFR that come from them. */
export function ValuesCard({ patientId, entry, canStrike }: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const { seriesList = [] } = useMeasurementSeries(patientId);
  const { id, date, recordedDate } = entry;
  const derivedValues = seriesList.flatMap((series) =>
    series.points
      .filter((point) => point.entryId === id && point.derivation)
      .map((point) => ({ series, point })),
  );

  return (
    <Card
      title={formatLongDate(date, language)}
      subtitle={
        recordedDate === date
          ? undefined
          : t("detail.recorded", { date: formatShortDate(recordedDate, language) })
      }
    >
      {entry.values.map((value, valueIndex) => {
        const strikeDate = findStrikeDate(entry, valueIndex);
        return (
          <ValueRow
            key={valueIndex}
            measurement={value}
            quantity={value}
            isStruck={strikeDate !== undefined}
            remark={
              strikeDate && t("detail.struck", { date: formatShortDate(strikeDate, language) })
            }
            action={
              canStrike &&
              !strikeDate && (
                <StrikeButton
                  patientId={patientId}
                  entryId={id}
                  valueIndex={valueIndex}
                  value={value}
                  date={date}
                />
              )
            }
          />
        );
      })}
      {derivedValues.map(({ series, point }) => (
        <ValueRow
          key={`${series.key} ${point.valueIndex}`}
          measurement={series}
          quantity={point}
          remark={formatDerivation(point, language, "short")}
        />
      ))}
    </Card>
  );
}
