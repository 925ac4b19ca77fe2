// Import this module before any of the app's, so that its mocks apply.
import type { Professional } from "@rubrica/clinical/accounts";
import { beforeAll, onTestFinished, vi } from "vitest";
import {
  createHttpClient,
  type HttpClient,
  type HttpRequest,
  type HttpResult,
} from "../../apps/mobile/src/api/httpClient";
import {
  endSession,
  restoreSession,
  startSession,
} from "../../apps/mobile/src/features/auth/sessionThunks";
import { syncEndpoints } from "../../apps/mobile/src/features/sync/api";
import { syncOutbox } from "../../apps/mobile/src/features/sync/syncOutbox";
import { initializeTranslations } from "../../apps/mobile/src/initializeTranslations";
import type { DeviceServices } from "../../apps/mobile/src/services/deviceServices";
import { baseApi, UNTRACKED } from "../../apps/mobile/src/store/baseApi";
import {
  createStore,
  type AppDispatch,
  type AppStore,
  type RootState,
} from "../../apps/mobile/src/store/createStore";
import { flushStorage } from "../../apps/mobile/src/store/flushStorage";
import type { TestAccount } from "./apiClient";
import { createMemorySecretStore, UNREACHABLE } from "./appFakes";
import { currentProcess, suspendForever, type AppProcess } from "./phoneStorage";
import { createBeforeEach } from "./setUpRecords";
import type { TestServer } from "./testServer";

vi.mock("@react-native-async-storage/async-storage", () => import("./phoneStorage"));
vi.mock("expo-crypto", () => import("../native/nodeExpoCrypto"));
vi.mock("../../apps/mobile/src/components/feedback/Toast", () => ({ showToast: () => {} }));

initializeTranslations("en");

/** Stands between the app and the server. `send` forwards the request. */
export type Interceptor = (
  request: HttpRequest,
  send: () => Promise<HttpResult>,
) => Promise<HttpResult>;

/** What survives a restart: AsyncStorage's items and the keychain's secrets. */
export type PhoneDisk = { items: Map<string, string>; secrets: Map<string, string> };

export type SimulatedPhone = {
  disk: PhoneDisk;
  dispatch: AppDispatch;
  getState(): RootState;
  setInterceptor(interceptor: Interceptor | null): void;
  disconnect(): Promise<void>;
  /** Probes the API, and leaves the outbox as it is. */
  restoreNetwork(): Promise<void>;
  /** Probes the API and uploads the outbox, as the app does when the network returns. */
  reconnect(): Promise<void>;
  /** Kills the app once its storage is idle, abandoning its open requests, and starts it again. */
  restart(): Promise<void>;
  signIn(account: TestAccount): Promise<void>;
  endSession(): Promise<void>;
};

function createServices(secrets: PhoneDisk["secrets"]): DeviceServices {
  return {
    secretStore: createMemorySecretStore(secrets),
    deviceLock: { deleteSigningSecret: async () => {} },
    files: {
      createPdf: async () => new TextEncoder().encode("%PDF-1.4\n%%EOF\n").buffer,
      deleteLocalFiles: async () => {},
    },
  } as DeviceServices;
}

/** The app's real store, outbox, encrypted storage and HTTP client, with no screens. */
export async function startPhone(
  sendRequest: HttpClient,
  disk: PhoneDisk = { items: new Map(), secrets: new Map() },
): Promise<SimulatedPhone> {
  let isConnected = true;
  let interceptRequest: Interceptor | null = null;
  let appProcess: AppProcess;
  let store: AppStore;

  function launchApp(): Promise<void> {
    const ownProcess = { items: disk.items, isAlive: true };
    appProcess = ownProcess;
    store = createStore(createServices(disk.secrets), async (request, token) => {
      if (!ownProcess.isAlive) return suspendForever();
      if (!isConnected) return UNREACHABLE;
      const send = () => sendRequest(request, token);
      const result = await (interceptRequest?.(request, send) ?? send());
      return ownProcess.isAlive ? result : suspendForever();
    });
    return phone.dispatch(restoreSession());
  }

  function killApp(): void {
    appProcess.isAlive = false;
    // Clears RTK Query's cache timers.
    phone.dispatch(baseApi.util.resetApiState());
  }

  async function setConnected(value: boolean): Promise<void> {
    isConnected = value;
    await phone.dispatch(syncEndpoints.probeHealth.initiate(undefined, UNTRACKED));
  }

  const phone: SimulatedPhone = {
    disk,
    dispatch: ((action) => currentProcess.run(appProcess, store.dispatch, action)) as AppDispatch,
    getState: () => store.getState(),
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    disconnect: () => setConnected(false),
    restoreNetwork: () => setConnected(true),
    async reconnect() {
      await setConnected(true);
      await phone.dispatch(syncOutbox());
    },
    async restart() {
      // An app leaves the foreground before it is closed, as in `useFlushOnBackground`.
      await phone.dispatch(flushStorage());
      // The simulated storage completes within the current turn of the event loop.
      await new Promise(setImmediate);
      killApp();
      await launchApp();
    },
    async signIn({ token, get }) {
      await phone.dispatch(startSession({ token, professional: await get<Professional>("/me") }));
    },
    endSession: () => phone.dispatch(endSession()),
  };

  await launchApp();
  onTestFinished(killApp);
  return phone;
}

/** Makes `server` listen on loopback. Returns a client that reaches it as the app does. */
export function setUpPhoneClient(server: TestServer): HttpClient {
  let httpClient: HttpClient;
  beforeAll(async () => {
    httpClient = createHttpClient(await server.app.listen({ host: "127.0.0.1", port: 0 }));
  });
  return (request, token) => httpClient(request, token);
}

export async function startSignedInPhone(
  httpClient: HttpClient,
  account: TestAccount,
): Promise<SimulatedPhone> {
  const phone = await startPhone(httpClient);
  await phone.signIn(account);
  return phone;
}

/** Gives each test a new phone that is signed in to `account`. */
export function setUpPhone(server: TestServer, account: TestAccount): SimulatedPhone {
  const httpClient = setUpPhoneClient(server);
  return createBeforeEach(() => startSignedInPhone(httpClient, account));
}

/** Passes the phone's next request other than a GET to `interceptor`. */
export function interceptNextWrite(phone: SimulatedPhone, interceptor: Interceptor): void {
  phone.setInterceptor((request, send) => {
    if (!request.method) return send();
    phone.setInterceptor(null);
    return interceptor(request, send);
  });
}

/** The server applies the phone's next write, but its response never arrives. */
export function loseNextResponse(phone: SimulatedPhone): void {
  interceptNextWrite(phone, (_request, send) => send().then(() => UNREACHABLE));
}
