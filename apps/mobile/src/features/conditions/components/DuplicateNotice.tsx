import { useNavigation } from "@react-navigation/native";
import {
  findDuplicateCondition,
  parseIcdCode,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Row } from "../../../components/primitives/Row";
import type { MainNavigation } from "../../../types/navigation";
import { useConditions } from "../hooks/useConditions";
import { PrivateBadge } from "./PrivateBadge";

type Props = { patientId: string; conditionId: string; input: ConditionInput };

/** Names the patient's other condition that `input` repeats. Saving stays possible. */
export function DuplicateNotice({ patientId, conditionId, input }: Props): ReactElement | null {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation<MainNavigation>();
  const { conditions = [] } = useConditions(patientId);
  const duplicate = findDuplicateCondition(
    { name: input.name, icdCode: parseIcdCode(input.icdCode) },
    conditions.filter(({ id }) => id !== conditionId),
  );
  if (!duplicate) return null;

  return (
    <AlertCard tone="warning" title={t(`duplicate.${duplicate.status}`, { name: duplicate.name })}>
      <Row wrap>
        <Button
          grow
          compact
          variant="outlined"
          label={t("duplicate.open")}
          onPress={() =>
            navigation.navigate("ConditionForm", { patientId, conditionId: duplicate.id })
          }
        />
        {duplicate.isPrivate && <PrivateBadge />}
      </Row>
    </AlertCard>
  );
}
