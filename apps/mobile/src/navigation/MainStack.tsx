import type { ReactElement } from "react";
import { accountScreens } from "./groups/accountScreens";
import { attachmentScreens } from "./groups/attachmentScreens";
import { decisionSupportScreens } from "./groups/decisionSupportScreens";
import { dentistryScreens } from "./groups/dentistryScreens";
import { documentScreens } from "./groups/documentScreens";
import { measurementScreens } from "./groups/measurementScreens";
import { medicineScreens } from "./groups/medicineScreens";
import { patientMergeScreens } from "./groups/patientMergeScreens";
import { patientScreens } from "./groups/patientScreens";
import { replyScreens } from "./groups/replyScreens";
import { syncScreens } from "./groups/syncScreens";
import { templateScreens } from "./groups/templateScreens";
import { wizardScreens } from "./groups/wizardScreens";
import { worklistScreens } from "./groups/worklistScreens";
import { MainTabs } from "./MainTabs";
import { Stack } from "./stack";

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {worklistScreens}
      {syncScreens}
      {patientScreens}
      {patientMergeScreens}
      {attachmentScreens}
      {measurementScreens}
      {medicineScreens}
      {dentistryScreens}
      {wizardScreens}
      {documentScreens}
      {replyScreens}
      {templateScreens}
      {decisionSupportScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
