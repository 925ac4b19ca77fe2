export type DecisionSupportTables = Record<never, never>;
