import {
  needsNewSignature,
  type ClinicalDocument,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme";
import { NoAlertsNote } from "../../decisionSupport/components/NoAlertsNote";
import { LostTicksNotice } from "../../dentistry/components/LostTicksNotice";
import { SignAgainNotice } from "../../editors/components/SignAgainNotice";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import { buildLocalPrintout } from "../../printout/buildLocalPrintout";
import { PrintoutView } from "../../printout/components/PrintoutView";
import type { PreviewReview } from "../hooks/usePreviewReview";
import { PreviewNoticeCard } from "./PreviewNoticeCard";
import { ReplacementNotice } from "./ReplacementNotice";

type Props = {
  documentId: string;
  body: DocumentBody;
  original: ClinicalDocument | undefined;
  context: PatientContext;
  preview: PreviewReview;
  /** Shown above the printout. */
  children?: ReactNode;
};

/** The server's printout or, until it arrives, one built on the phone. */
export function DraftPreview({
  documentId,
  body,
  original,
  context,
  preview,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("wizard");
  const review = preview.reviews?.find(({ id }) => id === documentId);
  const printout = review?.printout ?? buildLocalPrintout(body, context, original);

  return (
    <View role="region" aria-label={t("preview.region")} style={styles.preview}>
      {children}
      {original && <ReplacementNotice original={original} />}
      {original?.kind === "dental-plan" && (
        <LostTicksNotice original={original} body={body} printout={printout} />
      )}
      {needsNewSignature(body, printout) && <SignAgainNotice />}
      {review?.notices.map((notice, index) => (
        <PreviewNoticeCard
          key={index}
          notice={notice}
          patientId={context.patient.id}
          batchIds={preview.reviews?.map(({ id }) => id) ?? []}
        />
      ))}
      <PrintoutView printout={printout} />
      {review && body.type === "prescription" && <NoAlertsNote report={review} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
