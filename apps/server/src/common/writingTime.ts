/** The time at which a client says it wrote a record, limited to the range from 1970 to now. */
export function getWritingTime(writtenAt: string | undefined, now: Date): Date {
  return writtenAt ? new Date(Math.max(0, Math.min(Date.parse(writtenAt), now.getTime()))) : now;
}
