import { listRepeatedConditions, type Condition } from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../../components/feedback/StateCard";
import { RowGroup } from "../../../components/lists/RowGroup";
import { ConditionRow } from "./ConditionRow";

const GROUP_NAMES = ["active", "procedures", "resolved"] as const;

function getGroupName({ kind, status }: Condition): (typeof GROUP_NAMES)[number] {
  return kind === "procedure" ? "procedures" : status;
}

export function ConditionList({ conditions }: { conditions: Condition[] }): ReactElement {
  const { t } = useTranslation("conditions");
  if (conditions.length === 0) {
    return (
      <StateCard
        icon="fitness-outline"
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
      />
    );
  }

  const repeatedConditions = listRepeatedConditions(conditions);
  const groups = GROUP_NAMES.map((name) => ({
    name,
    members: conditions.filter((condition) => getGroupName(condition) === name),
  })).filter(({ members }) => members.length > 0);

  return (
    <>
      {groups.map(({ name, members }) => (
        <RowGroup key={name} title={t(`groups.${name}`)}>
          {members.map((condition) => (
            <ConditionRow
              key={condition.id}
              condition={condition}
              isRepeated={repeatedConditions.includes(condition)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
