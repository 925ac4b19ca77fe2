import { useMemo, type Dispatch, type ReactElement, type SetStateAction } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { colors, radii, spacing } from "../../../theme";
import { formatStrokes, MAX_POINT_COUNT, type Point, type Stroke } from "../signaturePath";

function isFull(strokes: Stroke[]): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

/** The point is doubled, because a path with one point draws no dot. */
function startStroke(strokes: Stroke[], point: Point): Stroke[] {
  return isFull(strokes) ? strokes : [...strokes, [point, point]];
}

function extendStroke(strokes: Stroke[], point: Point): Stroke[] {
  return isFull(strokes) ? strokes : [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
}

type Props = { label: string; strokes: Stroke[]; onChange: Dispatch<SetStateAction<Stroke[]>> };

export function SignaturePad({ label, strokes, onChange }: Props): ReactElement {
  const drawGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("signature-pad")
        // It activates on the first movement, before an enclosing scroll view can take the touch.
        .minDistance(0)
        .maxPointers(1)
        .runOnJS(true)
        .onBegin(({ x, y }) => onChange((current) => startStroke(current, { x, y })))
        .onUpdate(({ x, y }) => onChange((current) => extendStroke(current, { x, y }))),
    [onChange],
  );

  return (
    <GestureDetector gesture={drawGesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.pad}>
        <View style={styles.baseline} />
        <Svg width="100%" height="100%">
          <Path
            d={formatStrokes(strokes)}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 190,
    overflow: "hidden",
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.tile,
  },
  baseline: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: 48,
    height: 1,
    backgroundColor: colors.inputBorder,
  },
});
