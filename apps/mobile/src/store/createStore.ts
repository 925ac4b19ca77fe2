import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { HttpClient } from "../api/httpClient";
import type { DeviceServices } from "../services/deviceServices";
import { createTaskQueue } from "../utils/taskQueue";
import { baseApi } from "./baseApi";
import { connectivitySlice } from "./connectivitySlice";
import { languageSlice } from "./languageSlice";
import { outboxSlice, setStorageFailure } from "./outboxSlice";
import { createAccountPersistence } from "./persistence/accountPersistence";
import { preferencesSlice } from "./preferencesSlice";
import { recentWritesSlice } from "./recentWritesSlice";
import { sessionSlice } from "./sessionSlice";
import type { StoreDependencies } from "./storeDependencies";

const rootReducer = combineSlices(
  baseApi,
  connectivitySlice,
  languageSlice,
  outboxSlice,
  preferencesSlice,
  recentWritesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: DeviceServices, httpClient: HttpClient): AppStore {
  const persistence = createAccountPersistence(services.secretStore, (hasFailed) => {
    if (hasFailed !== store.getState().outbox.hasStorageFailure)
      store.dispatch(setStorageFailure(hasFailed));
  });
  const extraArgument = {
    services,
    httpClient,
    persistence,
    enqueueUpload: createTaskQueue(),
    enqueueFileUpload: createTaskQueue(),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Upload arguments are binary, and both checks walk the whole cache on each keystroke.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(baseApi.middleware),
    // By default a request's pending state renders in an animation frame, and delays that frame.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: "timer", timeout: 0 } }),
  });

  store.subscribe(() => {
    const { session, preferences, recentWrites, outbox } = store.getState();
    if (session.status !== "signedIn" || !session.professional) return;
    persistence.saveState({
      professional: session.professional,
      preferences,
      recentWrites,
      items: outbox.items,
      unreadableRecords: outbox.unreadableRecords,
    });
  });
  return store;
}
