import type { Routes } from "../context";

export const decisionSupportRoutes: Routes = async () => {};
