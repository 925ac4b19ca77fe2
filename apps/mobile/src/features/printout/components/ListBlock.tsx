import type { BlockOfType } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";

type Props = { block: BlockOfType<"list"> };

export function ListBlock({ block: { ordered, items } }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ text, aside, details }, index) => {
        const variant = details ? "bodyStrong" : "body";
        return (
          <View key={index} role="listitem" style={[styles.item, details && styles.detailed]}>
            <AppText variant={variant} style={ordered && styles.number}>
              {ordered ? `${index + 1}.` : "•"}
            </AppText>
            <View style={styles.content}>
              <View style={styles.heading}>
                <AppText variant={variant} style={styles.headingText}>
                  {text}
                </AppText>
                {aside ? <AppText style={styles.headingText}>{aside}</AppText> : null}
              </View>
              {details?.map((detail, detailIndex) => (
                <AppText key={detailIndex}>{detail}</AppText>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  item: { flexDirection: "row", gap: spacing.xs },
  detailed: { paddingBottom: spacing.xs },
  number: { minWidth: spacing.lg },
  content: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  headingText: { maxWidth: "100%" },
});
