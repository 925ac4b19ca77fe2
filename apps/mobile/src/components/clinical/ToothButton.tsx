import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, type ColorName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";
import { CANINE_POSITION } from "./ToothArches";

type Props = Pick<
  ComponentProps<typeof Touchable>,
  "role" | "label" | "aria-checked" | "onPress"
> & {
  tooth: string;
  shapeStyle: StyleProp<ViewStyle>;
  numberColor: ColorName;
  numberStyle?: StyleProp<TextStyle>;
  /** Drawn over the tooth. */
  children?: ReactNode;
};

export function ToothButton({
  tooth,
  shapeStyle,
  numberColor,
  numberStyle,
  children,
  ...touchableProps
}: Props): ReactElement {
  const isBackTooth = Number(tooth[1]) > CANINE_POSITION;
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.tooth, isBackTooth && styles.backTooth, shapeStyle]}>
        <AppText
          variant="label"
          color={numberColor}
          maxFontSizeMultiplier={1.5}
          style={numberStyle}
        >
          {tooth}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
  tooth: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  backTooth: { borderRadius: radii.control },
});
