import type { ReactElement } from "react";
import { Image } from "react-native";
import appIcon from "../../assets/icon.png";

type Props = { size: number };

export function BrandMark({ size }: Props): ReactElement {
  return (
    <Image
      source={appIcon}
      alt="Rubrica"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
