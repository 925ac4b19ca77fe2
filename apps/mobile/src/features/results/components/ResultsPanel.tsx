import { useNavigation } from "@react-navigation/native";
import { listLatestValues, type MeasurementSeries } from "@rubrica/clinical/measurements";
import { listAllMedicines } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { StateCard } from "../../../components/feedback/StateCard";
import { RowGroup } from "../../../components/lists/RowGroup";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useIsAfterFirstPaint } from "../../../utils/useIsAfterFirstPaint";
import { useMeasurementSeries } from "../../measurements/hooks/useMeasurementSeries";
import { CourseChart } from "../../medicines/components/CourseChart";
import { useTreatment } from "../hooks/useTreatment";
import { LatestResultRow } from "./LatestResultRow";
import { ResponseChart } from "./ResponseChart";
import { SeriesChips } from "./SeriesChips";

/** The latest values that can be in the viewport below the shortest chart. */
const FIRST_PAINT_ROW_COUNT = 3;

function findLongestSeries(seriesList: MeasurementSeries[]): MeasurementSeries | undefined {
  return [...seriesList].sort((first, second) => second.points.length - first.points.length)[0];
}

type Props = {
  patient: Pick<Patient, "id">;
  /** The series on the chart. Null, or the key of one that is gone, shows the one with most values. */
  seriesKey: string | null;
  onSeriesChange: (seriesKey: string) => void;
};

/** It does not scroll by itself. */
export function ResultsPanel({
  patient: { id: patientId },
  seriesKey,
  onSeriesChange,
}: Props): ReactElement {
  const { t } = useTranslation("results");
  const navigation = useNavigation<MainNavigation>();
  const { seriesList, query } = useMeasurementSeries(patientId);
  const treatment = useTreatment(patientId);
  const rowLimit = useIsAfterFirstPaint() ? Infinity : FIRST_PAINT_ROW_COUNT;
  if (!seriesList) return <LoadStateCard subject={t("panel.subject")} query={query} />;

  const series = seriesList.find(({ key }) => key === seriesKey) ?? findLongestSeries(seriesList);
  const addAction = {
    label: t("panel.add"),
    onPress: () => navigation.navigate("ValuesForm", { patientId }),
  };

  return (
    <View style={styles.panel}>
      <StaleDataNotice subject={t("panel.subject")} query={query} />
      {series ? (
        <>
          {seriesList.length > 1 && (
            <SeriesChips
              seriesList={seriesList}
              selectedKey={series.key}
              onSelect={onSeriesChange}
            />
          )}
          <ResponseChart patientId={patientId} series={series} treatment={treatment} />
          <Button variant="outlined" icon="add" {...addAction} />
          <RowGroup title={t("panel.latest")}>
            {listLatestValues(seriesList)
              .slice(0, rowLimit)
              .map((value) => (
                <LatestResultRow
                  key={value.key}
                  value={value}
                  onPress={() => onSeriesChange(value.key)}
                />
              ))}
          </RowGroup>
        </>
      ) : (
        <>
          <StateCard
            icon="pulse-outline"
            title={t("panel.emptyTitle")}
            message={t("panel.emptyMessage")}
            action={addAction}
          />
          {listAllMedicines(treatment.list).length > 0 && <CourseChart list={treatment.list} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
