import type { Routes } from "../context";

export const suggestionRoutes: Routes = async () => {};
