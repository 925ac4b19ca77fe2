import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { TeethPanel } from "../../dentistry/components/TeethPanel";
import { MedicinesPanel } from "../../medicines/components/MedicinesPanel";
import { ResultsPanel } from "../../results/components/ResultsPanel";
import type { Segment } from "../hooks/useSegmentOptions";

/** Of the window's height. It lets the segments scroll to the top while their panel still loads. */
const MIN_HEIGHT_RATIO = 0.75;

type Props = {
  segment: Segment;
  patient: Patient;
  /** The value that Results charts, or null for its default. */
  seriesKey: string | null;
  onSeriesChange: (seriesKey: string) => void;
};

/** The content of every segment but the timeline. */
export function SegmentPanel({ segment, patient, ...seriesProps }: Props): ReactElement {
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  return (
    <View style={{ minHeight }}>
      {segment === "medicines" && <MedicinesPanel patient={patient} />}
      {segment === "results" && <ResultsPanel patient={patient} {...seriesProps} />}
      {segment === "teeth" && <TeethPanel patient={patient} />}
    </View>
  );
}
