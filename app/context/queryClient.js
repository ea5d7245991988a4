import { QueryCache, QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { showToast } from "./toastStore";

const QUERY_DEFAULTS = {
  networkMode: "always",
  retry: false,
  staleTime: Infinity,
  gcTime: 60_000,
};

/** Serializes reloads and next-page loads, which would cancel each other. */
export const runQueryTask = pLimit(1);

/** Creates a query cache that reloads after every commit to `database`. */
export function createQueryClient(database) {
  let isReloadQueued = false;

  async function reloadQueries() {
    isReloadQueued = false;
    // Invalidation alone would keep the result of a first load in progress.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }

  function scheduleReload() {
    if (isReloadQueued) return;
    isReloadQueued = true;
    runQueryTask(reloadQueries);
  }

  function showReadError() {
    showToast("Your library couldn’t be read.", {
      action: { label: "Try again", onPress: scheduleReload },
    });
  }

  const queryClient = new QueryClient({
    defaultOptions: { queries: QUERY_DEFAULTS },
    queryCache: new QueryCache({ onError: showReadError }),
  });
  database.addChangeListener(scheduleReload);
  return queryClient;
}
