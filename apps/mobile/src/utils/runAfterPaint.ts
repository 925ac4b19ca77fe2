/** Calls `callback` once the next frame is on screen. Returns a function that cancels the call. */
export function runAfterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // After a tap, effects run before the paint. So does an animation frame, but not its timer.
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
