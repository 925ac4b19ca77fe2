import type { PrintoutBlock } from "@rubrica/clinical/printouts";
import { useMemo, useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { FieldFrame } from "../../../components/FieldFrame";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { BlockView } from "../../printout/components/BlockView";
import { createSignaturePath, type Stroke } from "../signaturePath";
import { SignaturePad } from "./SignaturePad";

type Props = {
  title: string;
  /** The wording that is being signed. */
  blocks: PrintoutBlock[];
  signerName: string;
  onSign: (path: string) => void;
  onClose: () => void;
};

/** What the signer is handed: the consent as it prints, and the pad beneath it. */
export function SignatureSheet({
  title,
  blocks,
  signerName,
  onSign,
  onClose,
}: Props): ReactElement {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const path = createSignaturePath(strokes);
  // Memoised because the sheet renders at each point that is drawn.
  const wording = useMemo(
    () => blocks.map((block, index) => <BlockView key={index} block={block} />),
    [blocks],
  );

  return (
    <Sheet
      disableContentDrag
      title={title}
      subtitle="Read it, then sign at the end"
      onClose={onClose}
    >
      {wording}
      <FieldFrame label={`Signature of ${signerName}`}>
        <SignaturePad strokes={strokes} onChange={setStrokes} />
      </FieldFrame>
      <Row>
        <Button variant="outlined" label="Clear" onPress={() => setStrokes([])} />
        <Button
          grow
          label="Accept signature"
          disabled={path === null}
          onPress={() => path !== null && onSign(path)}
        />
      </Row>
    </Sheet>
  );
}
