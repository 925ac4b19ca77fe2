import type { Routes } from "../context";

export const historyRoutes: Routes = async () => {};
