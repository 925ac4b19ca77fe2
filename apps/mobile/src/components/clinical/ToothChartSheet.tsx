import { toothSchema } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import { Sheet } from "../sheets/Sheet";
import { ToothChart } from "./ToothChart";

type Props = { teeth: readonly string[]; onChange: (teeth: string[]) => void; onClose: () => void };

export function ToothChartSheet({ teeth, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // Typed text may hold a number that is no tooth, which the chart could never untick.
  const validTeeth = teeth.filter((tooth) => toothSchema.safeParse(tooth).success);
  return (
    <Sheet
      title={t("teeth.title")}
      subtitle={
        validTeeth.length > 0
          ? t("teeth.chosen", { teeth: validTeeth.join(", ") })
          : t("teeth.orientation")
      }
      onClose={onClose}
    >
      <ToothChart selectedTeeth={validTeeth} onChange={onChange}>
        <Button label={t("actions.done")} onPress={onClose} />
      </ToothChart>
    </Sheet>
  );
}
