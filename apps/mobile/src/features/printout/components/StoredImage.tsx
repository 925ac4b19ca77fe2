import type { ReactElement } from "react";
import { Image, StyleSheet, View, type ImageStyle, type StyleProp } from "react-native";
import { Icon } from "../../../components/primitives/Icon";
import { useGetImageQuery } from "../api";

type Props = {
  /** An API path of the form `/images/<id>`. */
  url: string;
  label: string;
  /** Must give a width and a height. The image is scaled to fit inside them. */
  style: StyleProp<ImageStyle>;
};

export function StoredImage({ url, label, style }: Props): ReactElement {
  // Images are immutable, so a loaded one is never refetched.
  const { currentData, isError } = useGetImageQuery(url, { refetchOnMountOrArgChange: false });

  if (currentData) {
    return (
      <Image
        source={{ uri: currentData.dataUri }}
        alt={label}
        aria-label={label}
        resizeMode="contain"
        style={style}
      />
    );
  }
  return (
    <View style={[styles.placeholder, style]}>{isError && <Icon name="image-outline" />}</View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center" },
});
