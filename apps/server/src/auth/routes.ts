import type { Routes } from "../context";

export const authRoutes: Routes = async () => {};
