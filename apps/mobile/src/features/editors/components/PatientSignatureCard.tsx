import { selectText } from "@rubrica/clinical/common";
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
import { useMemo, useState, type ReactElement } from "react";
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

type Props = {
  body: DocumentBody;
  context: DocumentContext;
  /** True when the outdated signature blocks the next step. */
  hasError: boolean;
  onChange: (changes: Partial<DocumentBody>) => void;
};

export function PatientSignatureCard({ body, context, hasError, onChange }: Props): ReactElement {
  const language = useLanguage();
  // Fixed when the sheet opens, so that the wording cannot change under the signer.
  const [printoutToSign, setPrintoutToSign] = useState<Printout | null>(null);
  // Validation reads all of the text, so it waits for a pause in typing.
  const debouncedBody = useDebouncedValue(body);
  // Signing waits for a complete document, because correcting it would clear the signature.
  const [problem] = useMemo(
    () => Object.values(validateDocumentBody({ ...debouncedBody, ...NO_SIGNATURE }, context)),
    [debouncedBody, context],
  );
  const printout = buildLocalPrintout(body, context);
  const signatureBlock = printout.blocks.find(({ type }) => type === "signatures");

  if (signatureBlock && hasPatientSignature(printout)) {
    return (
      <Card
        title="Signed on the screen"
        subtitle="If the wording changes, it needs a new signature."
      >
        <BlockView block={signatureBlock} />
        <Button
          variant="outlined"
          label="Remove signature"
          onPress={() => onChange(NO_SIGNATURE)}
        />
      </Card>
    );
  }

  const isOutdated = needsNewSignature(body, printout);
  return (
    <Card title="Signature" subtitle="Left unsigned, the consent prints a line for ink.">
      {isOutdated && <SignAgainNotice />}
      <Button
        variant="tinted"
        icon="create-outline"
        label="Sign on the screen"
        disabled={problem !== undefined}
        onPress={() => setPrintoutToSign(printout)}
      />
      {isOutdated && (
        <>
          <Button
            variant="outlined"
            label="Leave it for ink"
            onPress={() => onChange(NO_SIGNATURE)}
          />
          <FieldError message={hasError ? "Choose how it will be signed." : undefined} />
        </>
      )}
      {problem !== undefined && (
        <AppText variant="secondary">
          Finish the consent before it is signed. {selectText(problem, language)}
        </AppText>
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
