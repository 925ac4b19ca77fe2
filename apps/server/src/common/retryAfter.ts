/** The delay that `Retry-After` asks for, as seconds or as a date. Zero without a valid header. */
export function getRetryAfterSeconds(response: Response): number {
  const value = response.headers.get("retry-after") ?? "";
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? seconds : 0;
}
