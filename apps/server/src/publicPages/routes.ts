import type { Routes } from "../context";

export const publicPageRoutes: Routes = async () => {};
