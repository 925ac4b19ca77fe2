import { create } from "qrcode";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../../../theme";

type Props = { text: string; size: number };

/** One path of unit squares, so that no seam shows between neighbouring modules. */
function buildModulePath(modules: Uint8Array, columnCount: number): string {
  return Array.from(modules, (isDark, index) =>
    isDark ? `M${index % columnCount},${Math.floor(index / columnCount)}h1v1h-1z` : "",
  ).join("");
}

export function QrCode({ text, size }: Props): ReactElement {
  const { data, size: columnCount } = create(text).modules;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Rect width={columnCount} height={columnCount} fill={colors.card} />
      <Path d={buildModulePath(data, columnCount)} fill={colors.text} />
    </Svg>
  );
}
