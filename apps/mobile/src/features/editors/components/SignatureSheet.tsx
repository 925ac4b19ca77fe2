import type { Printout } from "@rubrica/clinical/printouts";
import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { BlockView } from "../../printout/components/BlockView";
import { createSignaturePath, type Stroke } from "../signaturePath";
import { SignaturePad } from "./SignaturePad";

const WORDING = {
  en: {
    instruction: "Read it, then sign at the end",
    signatureOf: "Signature of",
    pad: "Signature pad",
    clear: "Clear",
    accept: "Accept signature",
    close: "Close",
  },
  "pt-BR": {
    instruction: "Leia e assine no final",
    signatureOf: "Assinatura de",
    pad: "Área de assinatura",
    clear: "Limpar",
    accept: "Confirmar assinatura",
    close: "Fechar",
  },
};

type Props = {
  printout: Pick<Printout, "language" | "title" | "blocks">;
  onSign: (path: string) => void;
  onClose: () => void;
};

/** What the signer is handed: the consent as it prints and the pad, all in its language. */
export function SignatureSheet({ printout, onSign, onClose }: Props): ReactElement {
  const { language, title, blocks } = printout;
  const [signer] = blocks.flatMap((block) => (block.type === "signatures" ? block.signers : []));
  const wording = WORDING[language];
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const path = createSignaturePath(strokes);
  // Memoised because the sheet renders at each point that is drawn.
  const blockViews = useMemo(
    () =>
      blocks
        .filter(({ type }) => type !== "signatures")
        .map((block, index) => <BlockView key={index} block={block} />),
    [blocks],
  );

  return (
    <Sheet
      disableContentDrag
      title={title}
      subtitle={wording.instruction}
      closeLabel={wording.close}
      onClose={onClose}
    >
      {blockViews}
      <FieldFrame label={`${wording.signatureOf} ${signer?.name}`}>
        <SignaturePad label={wording.pad} strokes={strokes} onChange={setStrokes} />
      </FieldFrame>
      <Row>
        <Button variant="outlined" label={wording.clear} onPress={() => setStrokes([])} />
        <Button
          grow
          label={wording.accept}
          disabled={path === null}
          onPress={() => path !== null && onSign(path)}
        />
      </Row>
    </Sheet>
  );
}
