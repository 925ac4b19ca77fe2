import type { Language } from "@rubrica/clinical/common";
import { PRINTOUT_LABELS, type Issuance } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { colors, spacing } from "../../../theme";
import { QrCode } from "./QrCode";

const QR_CODE_SIZE = 84;

type Props = { issuance: Issuance; language: Language };

export function IssuanceView({ issuance, language }: Props): ReactElement {
  const labels = PRINTOUT_LABELS[language];
  return (
    <View style={styles.issuance}>
      <Row style={styles.row}>
        <View accessible role="img" aria-label={labels.qrCode}>
          <QrCode text={issuance.verificationUrl} size={QR_CODE_SIZE} />
        </View>
        <View style={styles.text}>
          {issuance.replyPrompt ? (
            <>
              <AppText variant="item">{issuance.replyPrompt.title}</AppText>
              <AppText variant="secondary">{issuance.replyPrompt.instructions}</AppText>
            </>
          ) : null}
          <AppText variant="secondary">{labels.verificationCode}</AppText>
          <AppText variant="item" selectable style={styles.code}>
            {issuance.code}
          </AppText>
          <AppText variant="secondary">{issuance.issuedAtText}</AppText>
        </View>
      </Row>
      <AppText variant="secondary">{issuance.signingStatement}</AppText>
      <AppText variant="secondary" selectable>
        {labels.verifyAt} {issuance.verificationUrl}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  issuance: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  row: { gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  code: { letterSpacing: 1.5 },
});
