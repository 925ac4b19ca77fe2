import { useNavigation } from "@react-navigation/native";
import {
  formatDatedValue,
  formatMeasurementName,
  formatMeasurementShortName,
  type MeasurementPoint,
  type MeasurementSeries,
} from "@rubrica/clinical/measurements";
import { getPointId, getPointPosition, listPointsInRange } from "@rubrica/clinical/results";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { ChartCard } from "../../medicines/components/ChartCard";
import { useChart } from "../../medicines/hooks/useChart";
import type { Treatment } from "../hooks/useTreatment";
import { PointDetail } from "./PointDetail";
import { ValueList } from "./ValueList";
import { ValuePlot } from "./ValuePlot";

type Props = { patientId: string; series: MeasurementSeries; treatment: Treatment };

/** The medicines' chart, with the line of `series` above the bars. */
export function ResponseChart({ patientId, series, treatment }: Props): ReactElement {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const isNarrow = useIsNarrowLayout();
  const chart = useChart(treatment.list, series.points[0]?.date);
  const { axis } = chart.layout;
  const points = listPointsInRange(series.points, axis);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPoint = points.find((point) => getPointId(point) === selectedId);
  const name = formatMeasurementName(series, language);
  const noValuesNotice = <AppText variant="secondary">{t("chart.noValues")}</AppText>;

  function formatPoint(point: MeasurementPoint | undefined): string {
    return point ? formatDatedValue(series, point, language, "short") : "";
  }

  function selectPoint(point: MeasurementPoint | undefined): void {
    setSelectedId(point && getPointId(point));
  }

  function openEntry({ entryId }: MeasurementPoint): void {
    navigation.navigate("ValuesDetail", { patientId, entryId });
  }

  const valueProps = { measurement: series, points, treatment, onOpen: openEntry };
  return (
    <ChartCard
      chart={chart}
      accessibleName={t("chart.name")}
      title={isNarrow ? formatMeasurementShortName(series, language) : name}
      subtitle={formatPoint(series.points.at(-1))}
      showTextLabel={t("chart.showList")}
      noRowsMessage={t(treatment.status === "notLoaded" ? "taken.notLoaded" : "chart.noMedicines")}
      valueText={points.length === 0 ? noValuesNotice : <ValueList {...valueProps} />}
      valuePlot={
        points.length === 0 ? (
          noValuesNotice
        ) : (
          <ValuePlot
            accessibleName={t("chart.plot", {
              name,
              count: points.length,
              first: formatPoint(points[0]),
              last: formatPoint(points.at(-1)),
            })}
            points={points}
            axis={axis}
            selectedPoint={selectedPoint}
            onSelect={selectPoint}
          />
        )
      }
      pointDetail={
        selectedPoint && (
          <PointDetail {...valueProps} point={selectedPoint} onSelect={selectPoint} />
        )
      }
      cursorPosition={selectedPoint && getPointPosition(selectedPoint, axis)}
    />
  );
}
