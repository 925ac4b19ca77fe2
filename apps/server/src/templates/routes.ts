import type { Routes } from "../context";

export const templateRoutes: Routes = async () => {};
