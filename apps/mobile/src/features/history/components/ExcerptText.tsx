import type { ExcerptPart } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, type ColorName } from "../../../theme";

export function joinExcerpt(parts: ExcerptPart[]): string {
  return parts.map(({ text }) => text).join("");
}

type Props = TextProps & { parts: ExcerptPart[]; color: ColorName };

/** Secondary text with the hits of a search highlighted. */
export function ExcerptText({ parts, ...textProps }: Props): ReactElement {
  return (
    <AppText variant="secondary" {...textProps}>
      {parts.map(({ text, isHit, isStruck }, index) =>
        isHit || isStruck ? (
          <AppText
            key={index}
            variant={isHit ? "label" : "secondary"}
            style={[isHit && styles.hit, isStruck && styles.struck]}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hit: { backgroundColor: colors.warningTint },
  struck: { textDecorationLine: "line-through" },
});
