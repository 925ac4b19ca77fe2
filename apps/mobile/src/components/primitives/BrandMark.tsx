import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import appIcon from "../../../assets/icon.png";

type Props = { size: number };

export function BrandMark({ size }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      source={appIcon}
      alt={t("appName")}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
