import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, spacing } from "../../../theme";

/** Without `children`, the space above the line stays empty for ink. */
type Props = { name: string; caption: string; children: ReactNode };

export function SignatureLine({ name, caption, children }: Props): ReactElement {
  return (
    <View style={styles.signer}>
      <View style={styles.space}>{children}</View>
      <AppText variant="bodyStrong" style={styles.text}>
        {name}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  signer: { alignSelf: "center", width: "85%" },
  space: { height: 56, marginBottom: spacing.xs, borderBottomWidth: 1, borderColor: colors.text },
  text: { textAlign: "center" },
});
