import { joinParts } from "@rubrica/clinical/common";
import {
  listPrintedPatientDetails,
  PRINTOUT_LABELS,
  splitReplyBlocks,
  type Printout,
} from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { colors, radii, spacing } from "../../../theme";
import { BlockView } from "./BlockView";
import { IssuanceView } from "./IssuanceView";
import { SignatureLine } from "./SignatureLine";
import { StoredImage } from "./StoredImage";

type Props = { printout: Printout };

/** The printed page, reflowed to the phone's width. */
export function PrintoutView({ printout }: Props): ReactElement {
  const { t } = useTranslation("printout");
  const { language, letterhead, patient, issuer, issuance, cancellationNotice } = printout;
  const credentials = joinParts([issuer.specialty, issuer.registration], "\n");
  const contactLine = joinParts([letterhead.line, issuer.phone], "\n");
  const { signedBlocks, replyBlocks } = splitReplyBlocks(printout.blocks);
  return (
    <Card role="article" style={styles.page}>
      <Row style={styles.letterhead}>
        {letterhead.logoUrl ? (
          <StoredImage url={letterhead.logoUrl} label={t("images.logo")} style={styles.logo} />
        ) : null}
        <View style={styles.clinic}>
          <AppText variant="item" color="primary">
            {letterhead.name ?? issuer.name}
          </AppText>
          {contactLine ? <AppText variant="secondary">{contactLine}</AppText> : null}
        </View>
      </Row>

      {cancellationNotice ? (
        <AppText variant="bodyStrong" color="danger" style={styles.cancellation}>
          {cancellationNotice}
        </AppText>
      ) : null}
      <AppText variant="screenTitle" role="heading">
        {printout.title}
      </AppText>

      <View style={styles.patient}>
        <AppText variant="overline">{PRINTOUT_LABELS[language].patient}</AppText>
        <AppText variant="item">{patient.name}</AppText>
        {listPrintedPatientDetails(printout).map(({ label, value }) => (
          <AppText key={label} variant="secondary">
            {label}{" "}
            <AppText variant="secondary" color="text">
              {value}
            </AppText>
          </AppText>
        ))}
      </View>

      {signedBlocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}

      <SignatureLine name={issuer.name} caption={credentials}>
        {issuer.signatureImageUrl ? (
          <StoredImage
            url={issuer.signatureImageUrl}
            label={t("images.signature")}
            style={styles.signature}
          />
        ) : null}
      </SignatureLine>
      {issuance && <IssuanceView issuance={issuance} language={language} />}
      {replyBlocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  letterhead: { paddingBottom: spacing.sm, borderBottomWidth: 2, borderColor: colors.primary },
  logo: { width: 64, height: 48 },
  clinic: { flex: 1 },
  cancellation: {
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.danger,
    textAlign: "center",
  },
  patient: {
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  signature: { width: "100%", height: "100%" },
});
