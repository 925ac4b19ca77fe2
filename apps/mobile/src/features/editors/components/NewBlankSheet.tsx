import {
  canInsertOptionalBlank,
  formatInsertedBlank,
  listBlankNames,
  setBlankDefinition,
  suggestBlankName,
  type BlankDefinition,
  type TextAround,
} from "@rubrica/clinical/generalDocuments";
import { createContext, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { BlankSheet } from "./BlankSheet";

/** The body that a new blank joins. Only an open sheet reads it, so typing renders no other field. */
export const EditedBodyContext = createContext<Pick<BodyEditorProps, "body" | "onChange"> | null>(
  null,
);

type Props = { textAround: TextAround; onInsert: (text: string) => void; onClose: () => void };

/** Defines a blank and inserts it, or inserts again one that the document has. */
export function NewBlankSheet({ textAround, onInsert, onClose }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const editedBody = use(EditedBodyContext);
  if (!editedBody) throw new Error("NewBlankSheet requires an EditedBodyContext");
  const { body, onChange } = editedBody;
  const existingNames = listBlankNames(body);

  function addBlank(blank: BlankDefinition): void {
    onChange({ blanks: setBlankDefinition(body.blanks, blank) });
    onInsert(formatInsertedBlank(blank.name, textAround));
  }

  return (
    <BlankSheet
      title={t("blankSheet.newTitle")}
      submitLabel={t("blankSheet.add")}
      initialBlank={{ name: suggestBlankName(textAround), type: "text" }}
      takenNames={existingNames}
      canBeOptional={canInsertOptionalBlank(textAround)}
      onSubmit={addBlank}
      onClose={onClose}
    >
      {existingNames.length > 0 && (
        <FieldFrame label={t("blankSheet.repeat")}>
          <ChipScroller>
            {existingNames.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibleName={t("blankSheet.repeatOne", { name })}
                onPress={() => onInsert(formatInsertedBlank(name, textAround))}
              />
            ))}
          </ChipScroller>
        </FieldFrame>
      )}
    </BlankSheet>
  );
}
