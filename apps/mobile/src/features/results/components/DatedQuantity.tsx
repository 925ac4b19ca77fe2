import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";

type Props = { quantity: string; date: string };

export function DatedQuantity({ quantity, date }: Props): ReactElement {
  return (
    <Row wrap style={styles.row}>
      <AppText variant="item" style={styles.quantity}>
        {quantity}
      </AppText>
      <AppText variant="secondary" color="text">
        {date}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between", rowGap: 0 },
  quantity: { flexShrink: 1 },
});
