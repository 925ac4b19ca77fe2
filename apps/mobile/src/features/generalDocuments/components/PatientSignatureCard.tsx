import {
  buildGeneralDocument,
  validateGeneralDocument,
  type GeneralContent,
} from "@rubrica/clinical/generalDocuments";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { memo, useCallback, useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { BlockView } from "../../printout/components/BlockView";
import { SignatureSheet } from "./SignatureSheet";

type PromptProps = { content: GeneralContent; context: DocumentContext; onStart: () => void };

const SignaturePrompt = memo(function SignaturePrompt({
  content,
  context,
  onStart,
}: PromptProps): ReactElement {
  // Signing waits for a complete document, because correcting it would clear the signature.
  const [problem] = Object.values(validateGeneralDocument(content, context));
  return (
    <Card title="Signature" subtitle="Left unsigned, the consent prints a line for ink.">
      <Button
        variant="tinted"
        icon="create-outline"
        label="Sign on the screen"
        disabled={problem !== undefined}
        onPress={onStart}
      />
      {problem !== undefined && (
        <AppText variant="secondary">Finish the consent before it is signed. {problem}</AppText>
      )}
    </Card>
  );
});

type Props = {
  content: GeneralContent;
  context: DocumentContext;
  onChange: (patientSignature: string | null) => void;
};

export function PatientSignatureCard({ content, context, onChange }: Props): ReactElement {
  const [isSigning, setIsSigning] = useState(false);
  const startSigning = useCallback(() => setIsSigning(true), []);
  // The prompt validates all of the text, so it waits for a pause in typing.
  const debouncedContent = useDebouncedValue(content);
  const prompt = (
    <SignaturePrompt content={debouncedContent} context={context} onStart={startSigning} />
  );
  if (!isSigning && content.patientSignature === null) return prompt;

  const { title, blocks } = buildGeneralDocument(content, context);
  const signatureBlock = blocks.find((block) => block.type === "signatures");
  if (signatureBlock && content.patientSignature !== null) {
    return (
      <Card title="Signed on the screen" subtitle="Any further edit clears this signature.">
        <BlockView block={signatureBlock} />
        <Button variant="outlined" label="Remove signature" onPress={() => onChange(null)} />
      </Card>
    );
  }

  return (
    <>
      {prompt}
      {isSigning && (
        <SignatureSheet
          title={title}
          blocks={blocks.filter((block) => block !== signatureBlock)}
          signerName={signatureBlock?.signers[0]?.name ?? context.patient.name}
          onSign={(path) => {
            setIsSigning(false);
            onChange(path);
          }}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}
