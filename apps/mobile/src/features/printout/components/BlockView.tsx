import { SIGNATURE_VIEW_BOX, type PrintoutBlock } from "@rubrica/clinical/printouts";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../../components/primitives/AppText";
import { colors, radii, spacing } from "../../../theme";
import { ListBlock } from "./ListBlock";
import { SignatureLine } from "./SignatureLine";
import { TableBlock } from "./TableBlock";

const VIEW_BOX = `0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`;

function renderBlockContent(block: PrintoutBlock): ReactNode {
  switch (block.type) {
    case "text":
      return <AppText>{block.text}</AppText>;
    case "fields":
      return block.fields.map(({ label, value }, index) => (
        <View key={index}>
          <AppText variant="secondary">{label}</AppText>
          <AppText>{value}</AppText>
        </View>
      ));
    case "list":
      return <ListBlock block={block} />;
    case "table":
      return <TableBlock block={block} />;
    case "ruledLines":
      return Array.from({ length: block.lineCount }, (_value, index) => (
        <View key={index} style={styles.ruledLine} />
      ));
    case "signatures":
      return block.signers.map(({ name, role, path }, index) => (
        <SignatureLine key={index} name={name} caption={role}>
          {path ? (
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
              <Path
                d={path}
                fill="none"
                stroke={colors.text}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          ) : null}
        </SignatureLine>
      ));
  }
}

type Props = { block: PrintoutBlock };

export function BlockView({ block }: Props): ReactElement {
  const isBoxed = "boxed" in block && block.boxed;
  return (
    <View style={[styles.block, isBoxed && styles.boxed]}>
      {block.title ? (
        <AppText variant="bodyStrong" color={isBoxed ? "text" : "primary"} role="heading">
          {block.title}
        </AppText>
      ) : null}
      {renderBlockContent(block)}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  boxed: {
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: radii.checkbox,
  },
  ruledLine: { height: spacing.xl, borderBottomWidth: 1, borderColor: colors.cardBorder },
});
