// AsyncStorage for several simulated phones in one process.
import { AsyncLocalStorage } from "node:async_hooks";

/** One run of the app. After it is killed, its storage calls never complete. */
export type AppProcess = { items: Map<string, string>; isAlive: boolean };

export const currentProcess = new AsyncLocalStorage<AppProcess>();

export function suspendForever(): Promise<never> {
  return new Promise(() => {});
}

async function getItems(): Promise<Map<string, string>> {
  const { items, isAlive } = currentProcess.getStore()!;
  return isAlive ? items : suspendForever();
}

export default {
  getItem: async (key: string) => (await getItems()).get(key) ?? null,
  setItem: async (key: string, value: string) => void (await getItems()).set(key, value),
  // Neither platform lists keys in the order of writing.
  getAllKeys: async () => [...(await getItems()).keys()].sort(),
  async multiRemove(keys: string[]) {
    const items = await getItems();
    for (const key of keys) items.delete(key);
  },
};
