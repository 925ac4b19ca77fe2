import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AccountRoutes } from "./routes/account";
import type { AnswerRoutes } from "./routes/answers";
import type { AttachmentRoutes } from "./routes/attachments";
import type { DecisionSupportRoutes } from "./routes/decisionSupport";
import type { DentistryRoutes } from "./routes/dentistry";
import type { DocumentRoutes } from "./routes/documents";
import type { MeasurementRoutes } from "./routes/measurements";
import type { MedicineRoutes } from "./routes/medicines";
import type { PatientMergeRoutes } from "./routes/patientMerge";
import type { PatientRoutes } from "./routes/patients";
import type { ReplyRoutes } from "./routes/replies";
import type { SyncRoutes } from "./routes/sync";
import type { TemplateRoutes } from "./routes/templates";
import type { WizardRoutes } from "./routes/wizard";
import type { WorklistRoutes } from "./routes/worklist";

export type TabRoutes = {
  Home: undefined;
  Patients: undefined;
  Documents: undefined;
  More: undefined;
};

export type MainRoutes = AccountRoutes &
  AnswerRoutes &
  AttachmentRoutes &
  DecisionSupportRoutes &
  DentistryRoutes &
  DocumentRoutes &
  MeasurementRoutes &
  MedicineRoutes &
  PatientMergeRoutes &
  PatientRoutes &
  ReplyRoutes &
  SyncRoutes &
  TemplateRoutes &
  WizardRoutes &
  WorklistRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type MainNavigation = NativeStackNavigationProp<MainRoutes>;
export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;
