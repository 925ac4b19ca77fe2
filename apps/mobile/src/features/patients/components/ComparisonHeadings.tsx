import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";

type Props = { titles: string[] };

/** Names the columns of the `ComparedDetailRow`s below it. */
export function ComparisonHeadings({ titles }: Props): ReactElement {
  return (
    <Row alignTop>
      {titles.map((title) => (
        <AppText key={title} variant="overline" style={styles.column}>
          {title}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
