import type { TextRange } from "@rubrica/clinical/patientDetails";
import { Fragment, type ReactElement } from "react";
import { AppText } from "../../../components/primitives/AppText";
import { tones, type Tone } from "../../../theme";

/** `ranges` are in order and do not overlap. */
type Props = { text: string; ranges: readonly TextRange[]; tone: Tone };

export function HighlightedText({ text, ranges, tone }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <AppText>
      {ranges.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(ranges[index - 1]?.endIndex, startIndex)}
          <AppText variant="bodyStrong" color={foreground} style={{ backgroundColor: background }}>
            {text.slice(startIndex, endIndex)}
          </AppText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.endIndex)}
    </AppText>
  );
}
