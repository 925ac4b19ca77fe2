import type { PlottedPoint } from "@rubrica/clinical/results";
import type { ReactElement } from "react";
import { Circle, G, Line } from "react-native-svg";
import { colors } from "../../../theme";

export const RING_RADIUS = 7;

type Props = { point: PlottedPoint; plotHeight: number };

export function SelectionMark({ point: { x, ys }, plotHeight }: Props): ReactElement {
  return (
    <G stroke={colors.featureCard}>
      <Line x1={x} x2={x} y1={0} y2={plotHeight} />
      {ys.map((y, lineIndex) => (
        <Circle
          key={lineIndex}
          cx={x}
          cy={y}
          r={RING_RADIUS}
          fill={colors.accent}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}
