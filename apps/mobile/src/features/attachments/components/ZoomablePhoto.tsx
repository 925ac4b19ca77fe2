import { Image } from "expo-image";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import { IconButton } from "../../../components/buttons/IconButton";
import { useToastClearance } from "../../../components/feedback/toastClearance";
import { Row } from "../../../components/primitives/Row";
import { colors, sizes, spacing } from "../../../theme";

/** On a 375-point screen, this gives each pixel of the largest photo a point. */
const MAX_SCALE = 8;
const SCALE_STEP = 2;
const BUTTONS_OFFSET = spacing.md;

type Props = { uri: string; label: string };

/** Zooms by pinch, by double tap, and by two buttons for one hand. */
export function ZoomablePhoto({ uri, label }: Props): ReactElement {
  const { t } = useTranslation("attachments");
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  useToastClearance(BUTTONS_OFFSET + sizes.touchTarget);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom extendGestures ref={zoomRef} maxScale={MAX_SCALE}>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          cachePolicy="none"
          // Otherwise the photo is decoded at the size of the screen, and zooming shows no more.
          allowDownscaling={false}
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={aspectRatio ? fitContainer(aspectRatio, frameSize) : frameSize}
        />
      </ResumableZoom>
      <Row style={styles.buttons}>
        <IconButton
          icon="remove"
          label={t("viewer.zoomOut")}
          onPress={() => multiplyScale(1 / SCALE_STEP)}
        />
        <IconButton
          icon="add"
          label={t("viewer.zoomIn")}
          onPress={() => multiplyScale(SCALE_STEP)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.photoBackdrop },
  buttons: { position: "absolute", right: spacing.lg, bottom: BUTTONS_OFFSET },
});
