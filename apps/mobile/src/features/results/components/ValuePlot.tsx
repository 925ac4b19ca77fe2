import { formatNumber } from "@rubrica/clinical/common";
import type { MeasurementPoint } from "@rubrica/clinical/measurements";
import { listAxisTicks, type DateRange } from "@rubrica/clinical/medicines";
import {
  findNearestPoint,
  layOutValueLine,
  type PlotLocation,
  type ValueLine,
} from "@rubrica/clinical/results";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { G, Line } from "react-native-svg";
import {
  useMeasuredWidth,
  type MeasuredViewProps,
} from "../../../components/layout/useMeasuredWidth";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, MAX_CHART_FONT_SCALE, spacing } from "../../../theme";
import { RING_RADIUS, SelectionMark } from "./SelectionMark";
import { ValueMarks } from "./ValueMarks";

const HEIGHT = 128;
const TICK_LABEL_HEIGHT = 20;
/** Of a scale label at its largest, with room to spare. */
const DIGIT_WIDTH = 9;
/** The drawing extends this far past the plot, so that a point on its edge is whole. */
const OVERHANG = RING_RADIUS + 2;

type Props = {
  accessibleName: string;
  /** Not empty. */
  points: MeasurementPoint[];
  axis: DateRange;
  selectedPoint: MeasurementPoint | undefined;
  onSelect: (point: MeasurementPoint | undefined) => void;
};

/** A hook of its own, so that choosing a point does not lay out the line again. */
function useValueLine(
  points: MeasurementPoint[],
  axis: DateRange,
): { line: ValueLine; width: number; measuredProps: MeasuredViewProps } {
  const [width, measuredProps] = useMeasuredWidth();
  return { line: layOutValueLine(points, axis, { width, height: HEIGHT }), width, measuredProps };
}

export function ValuePlot({
  accessibleName,
  points,
  axis,
  selectedPoint,
  onSelect,
}: Props): ReactElement {
  const language = useLanguage();
  const { line, width, measuredProps } = useValueLine(points, axis);
  const touchLocation = useRef<PlotLocation | null>(null);
  const selection = line.points.find(({ point }) => point === selectedPoint);
  const scaleWidth =
    DIGIT_WIDTH * Math.max(...line.ticks.map(({ value }) => formatNumber(value, language).length));
  const dateTickXs = listAxisTicks(axis, language).map(({ position }) => position * width);

  function recordTouch({ nativeEvent }: GestureResponderEvent): void {
    touchLocation.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  /** A screen reader presses without a touch, and gets the latest point. */
  function selectTouchedPoint(): void {
    onSelect(touchLocation.current ? findNearestPoint(line, touchLocation.current) : points.at(-1));
    touchLocation.current = null;
  }

  return (
    <Touchable
      role="button"
      label={accessibleName}
      {...measuredProps}
      onPressIn={recordTouch}
      onPress={selectTouchedPoint}
      // Without it, VoiceOver touches the centre of the plot.
      onAccessibilityTap={() => onSelect(points.at(-1))}
      hitSlop={spacing.sm}
      style={styles.plot}
    >
      <View aria-hidden style={styles.drawing}>
        {line.ticks.map(({ value, y }) => (
          <View key={value} style={[styles.tickLabel, { top: OVERHANG + y }]}>
            <AppText
              variant="badge"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            >
              {formatNumber(value, language)}
            </AppText>
          </View>
        ))}
        <Svg width={width + 2 * OVERHANG} height={HEIGHT + 2 * OVERHANG}>
          <G transform={`translate(${OVERHANG} ${OVERHANG})`}>
            <G stroke={colors.cardBorder}>
              {line.ticks.map(({ value, y }) => (
                <Line key={value} x1={scaleWidth} x2={width} y1={y} y2={y} />
              ))}
              {dateTickXs
                .filter((x) => x >= scaleWidth)
                .map((x) => (
                  <Line key={x} x1={x} x2={x} y1={0} y2={HEIGHT} />
                ))}
            </G>
            {width > 0 && <ValueMarks points={line.points} />}
            {selection && <SelectionMark point={selection} plotHeight={HEIGHT} />}
          </G>
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, marginTop: spacing.xs, marginBottom: spacing.xxs },
  // A touch's location is relative to the view that it hits, which must be the plot itself.
  drawing: { position: "absolute", top: -OVERHANG, left: -OVERHANG, pointerEvents: "none" },
  tickLabel: {
    position: "absolute",
    left: OVERHANG,
    height: TICK_LABEL_HEIGHT,
    marginTop: -TICK_LABEL_HEIGHT / 2,
    justifyContent: "center",
  },
});
