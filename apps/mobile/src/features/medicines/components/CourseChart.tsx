import type { MedicineList } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChart } from "../hooks/useChart";
import { ChartCard } from "./ChartCard";

type Props = { list: MedicineList };

/** The chart with no value's line. */
export function CourseChart({ list }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const chart = useChart(list);
  return (
    <ChartCard
      chart={chart}
      accessibleName={t("chart.name")}
      title={t("chart.title")}
      showTextLabel={t("chart.showText")}
      noRowsMessage={t("chart.empty")}
    />
  );
}
