import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/ScreenHeader";

export function PatientsScreen(): ReactElement {
  return <ScreenHeader hideBack title="Patients" />;
}
