export type DrugFactsSource = Record<never, never>;
