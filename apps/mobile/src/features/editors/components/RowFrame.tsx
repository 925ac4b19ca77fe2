import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ItemControls } from "../../../components/lists/ItemControls";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { colors, spacing } from "../../../theme";

type Props<Item> = {
  name: string;
  items: Item[];
  index: number;
  onChange: (items: Item[]) => void;
  /** Makes the removal of this row ask for confirmation. */
  hasContent: boolean;
  children: ReactNode;
};

/** One reorderable row of a form: its name, its controls and its fields. */
export function RowFrame<Item>({
  name,
  items,
  index,
  onChange,
  hasContent,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation("editors");
  const itemName = name.toLowerCase();
  const removalQuestion = {
    title: t("rowRemoval.title", { itemName }),
    message: t("rowRemoval.message"),
  };

  return (
    <View role="group" aria-label={name} style={styles.frame}>
      <Row>
        <AppText variant="item" style={styles.name}>
          {name}
        </AppText>
        <ItemControls
          items={items}
          index={index}
          itemName={itemName}
          removalQuestion={hasContent ? removalQuestion : undefined}
          onChange={onChange}
        />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  name: { flex: 1 },
});
