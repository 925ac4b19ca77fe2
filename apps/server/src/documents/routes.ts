import type { Routes } from "../context";

export const documentRoutes: Routes = async () => {};
