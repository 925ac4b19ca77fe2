import type { AttachmentMediaType } from "@rubrica/clinical/attachments";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/primitives/Icon";
import { colors, radii, sizes } from "../../../theme";

type Props = { id: string; mediaType: AttachmentMediaType; imageUri?: string };

/** A file's picture, or the icon of its type. The text beside it names the file. */
export function FileTile({ id, mediaType, imageUri }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      {imageUri ? (
        <Image
          accessibilityLabel=""
          source={{ uri: imageUri }}
          recyclingKey={id}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={mediaType === "application/pdf" ? "document-text-outline" : "image-outline"}
          color="neutral"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.field,
    height: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.neutralTint,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.control,
  },
});
