export type MedicineTables = Record<never, never>;
