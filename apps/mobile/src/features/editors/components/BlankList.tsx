import { joinParts } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import {
  BLANK_TYPE_LABELS,
  canBeOptional,
  removeBlank,
  replaceBlank,
  type BlankDefinition,
  type BlankType,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { ListRow } from "../../../components/lists/ListRow";
import type { IconName } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import { useLanguage } from "../../../i18n/language";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { BlankSheet } from "./BlankSheet";

const TYPE_ICONS: Record<BlankType, IconName> = {
  text: "text-outline",
  paragraph: "reorder-four-outline",
  number: "calculator-outline",
  date: "calendar-outline",
  choice: "radio-button-on-outline",
  teeth: "grid-outline",
};

type Props = Pick<BodyEditorProps, "body" | "onChange"> & { blanks: BlankDefinition[] };

/** One row for each of `blanks`, which opens its sheet. */
export function BlankList({ blanks, body, onChange }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const [editedBlank, setEditedBlank] = useState<BlankDefinition | null>(null);

  function applyChanges(changes: Partial<DocumentBody>): void {
    onChange(changes);
    setEditedBlank(null);
  }

  return (
    <View>
      {blanks.map((blank) => (
        <ListRow
          flat
          key={blank.name}
          title={blank.name}
          subtitle={joinParts([
            BLANK_TYPE_LABELS[blank.type][language],
            blank.isOptional && t("blanks.optional"),
          ])}
          detail={blank.type === "choice" ? blank.options?.join(" / ") : undefined}
          leading={!isNarrow && <IconTile icon={TYPE_ICONS[blank.type]} />}
          onPress={() => setEditedBlank(blank)}
        />
      ))}
      {editedBlank && (
        <BlankSheet
          title={t("blankSheet.editTitle")}
          submitLabel={t("blankSheet.save")}
          initialBlank={editedBlank}
          takenNames={blanks.map(({ name }) => name).filter((name) => name !== editedBlank.name)}
          canBeOptional={canBeOptional(body, editedBlank.name)}
          onSubmit={(blank) => applyChanges(replaceBlank(body, editedBlank.name, blank))}
          onClose={() => setEditedBlank(null)}
          // The leave's last day needs both of its blanks, and the sheet cannot make one again.
          onRemove={
            editedBlank.role ? undefined : () => applyChanges(removeBlank(body, editedBlank.name))
          }
        />
      )}
    </View>
  );
}
