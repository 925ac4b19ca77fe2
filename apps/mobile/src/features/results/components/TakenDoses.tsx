import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import type { TakenDosesText } from "../describeTakenDoses";

export function TakenDoses({ lines, notice }: TakenDosesText): ReactElement {
  return (
    <>
      {lines.map(({ key, name, details, instructions }) => (
        <Row key={key} wrap style={styles.line}>
          <AppText variant="label" style={styles.part}>
            {name}
          </AppText>
          <AppText variant="secondary" style={styles.part}>
            {details}
          </AppText>
          {instructions ? (
            <AppText variant="secondary" style={styles.instructions}>
              {instructions}
            </AppText>
          ) : null}
        </Row>
      ))}
      {notice ? <AppText variant="secondary">{notice}</AppText> : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  part: { flexShrink: 1 },
  instructions: { width: "100%" },
});
