import { localizeFieldErrors } from "@rubrica/clinical/common";
import {
  needsNewSignature,
  validateDocumentBody,
  type DocumentBody,
} from "@rubrica/clinical/documents";
import {
  hashSignedWording,
  hasPatientSignature,
  type DocumentContext,
  type Printout,
} from "@rubrica/clinical/printouts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { buildLocalPrintout } from "../../printout/buildLocalPrintout";
import { BlockView } from "../../printout/components/BlockView";
import { SignAgainNotice } from "./SignAgainNotice";
import { SignatureSheet } from "./SignatureSheet";

const NO_SIGNATURE = { patientSignature: null, signedWordingHash: null };

/** Validation reads all of the text, so it waits for a pause in typing. */
function useFirstProblem(body: DocumentBody, context: DocumentContext): string | undefined {
  const language = useLanguage();
  const debouncedBody = useDebouncedValue(body);
  const errors = validateDocumentBody({ ...debouncedBody, ...NO_SIGNATURE }, context);
  return Object.values(localizeFieldErrors(errors, language))[0];
}

type Props = {
  body: DocumentBody;
  context: DocumentContext;
  /** True when the outdated signature blocks the next step. */
  hasError: boolean;
  onChange: (changes: Partial<DocumentBody>) => void;
};

export function PatientSignatureCard({ body, context, hasError, onChange }: Props): ReactElement {
  const { t } = useTranslation("editors");
  // Fixed when the sheet opens, so that the wording cannot change under the signer.
  const [printoutToSign, setPrintoutToSign] = useState<Printout | null>(null);
  // Signing waits for a complete document, because correcting it would clear the signature.
  const problem = useFirstProblem(body, context);
  const printout = buildLocalPrintout(body, context);
  const signatureBlock = printout.blocks.find(({ type }) => type === "signatures");

  if (signatureBlock && hasPatientSignature(printout)) {
    return (
      <Card title={t("signature.signedTitle")} subtitle={t("signature.signedHint")}>
        <BlockView block={signatureBlock} />
        <Button
          variant="outlined"
          label={t("signature.remove")}
          onPress={() => onChange(NO_SIGNATURE)}
        />
      </Card>
    );
  }

  const isOutdated = needsNewSignature(body, printout);
  return (
    <Card title={t("signature.title")} subtitle={t("signature.hint")}>
      {isOutdated && <SignAgainNotice />}
      <Button
        variant="tinted"
        icon="create-outline"
        label={t("signature.sign")}
        disabled={problem !== undefined}
        onPress={() => setPrintoutToSign(printout)}
      />
      {isOutdated && (
        <>
          <Button
            variant="outlined"
            label={t("signature.useInk")}
            onPress={() => onChange(NO_SIGNATURE)}
          />
          <FieldError message={hasError ? t("signature.missingChoice") : undefined} />
        </>
      )}
      {problem !== undefined && (
        <AppText variant="secondary">{t("signature.incomplete", { problem })}</AppText>
      )}
      {printoutToSign && (
        <SignatureSheet
          printout={printoutToSign}
          onSign={(patientSignature) => {
            setPrintoutToSign(null);
            onChange({ patientSignature, signedWordingHash: hashSignedWording(printoutToSign) });
          }}
          onClose={() => setPrintoutToSign(null)}
        />
      )}
    </Card>
  );
}
