import { getPointId, type PlottedPoint } from "@rubrica/clinical/results";
import type { ReactElement } from "react";
import { Circle, G, Polyline } from "react-native-svg";
import { colors } from "../../../theme";

/** More dots than this would merge into a band. */
const MAX_DOT_COUNT = 40;
const DOT_RADIUS = 3;
/** The value or the systolic pressure, then the diastolic. Neither colour means good or bad. */
const LINE_COLORS = [colors.featureCard, colors.neutral];

type Props = { points: PlottedPoint[] };

/** A bound such as "<0.01" has a hollow dot. */
export function ValueMarks({ points }: Props): ReactElement[] {
  const hasDots = points.length <= MAX_DOT_COUNT;
  return LINE_COLORS.slice(0, points[0]?.ys.length).map((color, lineIndex) => (
    <G key={color} stroke={color} strokeWidth={hasDots ? 2 : 1.25}>
      <Polyline
        points={points.map(({ x, ys }) => `${x},${ys[lineIndex]}`).join(" ")}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {(hasDots ? points : points.slice(-1)).map(({ point, x, ys }) => (
        <Circle
          key={getPointId(point)}
          cx={x}
          cy={ys[lineIndex]}
          r={DOT_RADIUS}
          fill={point.comparator ? colors.card : color}
        />
      ))}
    </G>
  ));
}
