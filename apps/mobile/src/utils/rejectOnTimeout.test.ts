import { rejectOnTimeout } from "./rejectOnTimeout";

test("a promise that settles in time keeps its result", async () => {
  await expect(rejectOnTimeout(Promise.resolve("done"), 60_000)).resolves.toBe("done");
});

test("a promise that never settles is rejected", async () => {
  await expect(rejectOnTimeout(new Promise(() => {}), 1)).rejects.toThrow("Timed out after 1 ms");
});
