/** Comma-separated product names, and the ingredient ids that each of them contains. */
export const COMBINATION_BRANDS: [brands: string, ingredientIds: string][] = [
  ["Augmentin, Clavulin, Sigma-Clav, Novamox, Co-amoxiclav", "amoxicillin, clavulanic acid"],
  ["Bactrim, Bactrim F, Septra, Septrin, Infectrin", "sulfamethoxazole, trimethoprim"],
  ["Co-trimoxazole, Cotrimoxazole, Cotrimoxazol", "sulfamethoxazole, trimethoprim"],
  ["Tylex, Paco, Codex, Co-codamol, Tylenol #3, Tylenol #4", "paracetamol, codeine"],
];
