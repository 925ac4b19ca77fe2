import { toothSchema } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { ToothChart } from "./ToothChart";

type Props = { teeth: readonly string[]; onChange: (teeth: string[]) => void; onClose: () => void };

export function ToothChartSheet({ teeth, onChange, onClose }: Props): ReactElement {
  // Typed text may hold a number that is no tooth, which the chart could never untick.
  const validTeeth = teeth.filter((tooth) => toothSchema.safeParse(tooth).success);
  return (
    <Sheet
      title="Choose teeth"
      subtitle={
        validTeeth.length > 0 ? `Chosen: ${validTeeth.join(", ")}` : "R is the patient's right"
      }
      onClose={onClose}
    >
      <ToothChart selectedTeeth={validTeeth} onChange={onChange}>
        <Button label="Done" onPress={onClose} />
      </ToothChart>
    </Sheet>
  );
}
