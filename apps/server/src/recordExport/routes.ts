import type { Routes } from "../context";

export const recordExportRoutes: Routes = async () => {};
