import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/ScreenHeader";

export function DocumentsScreen(): ReactElement {
  return <ScreenHeader hideBack title="Documents" />;
}
