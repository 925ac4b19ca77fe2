import { existsSync } from "node:fs";
import { join } from "node:path";

export const ROOT_DIRECTORY = join(import.meta.dirname, "..");

const environmentFile = join(ROOT_DIRECTORY, ".env");
// Variables that are already set take precedence over the file.
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost/rubrica_dev";
