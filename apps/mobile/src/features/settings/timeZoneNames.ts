/** "America/Sao_Paulo" becomes "Sao Paulo, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, " ").split("/").reverse().join(", ");
}
