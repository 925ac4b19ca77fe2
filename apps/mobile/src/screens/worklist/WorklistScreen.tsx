import { RENEWAL_NOTICE_DAYS } from "@rubrica/clinical/medicines";
import type { WorklistName } from "@rubrica/clinical/worklist";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AwaitedRequestList } from "../../features/worklist/components/AwaitedRequestList";
import { DraftList } from "../../features/worklist/components/DraftList";
import { FailedDeliveryList } from "../../features/worklist/components/FailedDeliveryList";
import { RenewalList } from "../../features/worklist/components/RenewalList";
import { ReplyList } from "../../features/worklist/components/ReplyList";
import type { MainScreenProps } from "../../types/navigation";

const LISTS: Record<WorklistName, ComponentType> = {
  drafts: DraftList,
  failedDeliveries: FailedDeliveryList,
  replies: ReplyList,
  awaiting: AwaitedRequestList,
  renewals: RenewalList,
};

export function WorklistScreen({ route }: MainScreenProps<"Worklist">): ReactElement {
  const { t } = useTranslation("worklist");
  const { name } = route.params;
  const List = LISTS[name];
  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title={t(`${name}.title`)}
          subtitle={t(`${name}.subtitle`, { dayCount: RENEWAL_NOTICE_DAYS })}
        />
      }
    >
      <List />
    </Screen>
  );
}
