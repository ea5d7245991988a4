import { QueryCache, QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { showToast } from "../context/toastStore";
import {
  openLibrary,
  runForegroundTasks,
  runLaunchTasks,
} from "../library/openLibrary";

const UNUSED_QUERY_LIFETIME_MS = 60_000;

/** Creates a query cache that every database commit invalidates. */
function createQueryClient({ database }) {
  async function reloadQueries() {
    // Invalidation alone would keep the result of a first load in progress.
    await queryClient.cancelQueries();
    queryClient.invalidateQueries();
  }
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
    },
    queryCache: new QueryCache({
      onError: () =>
        showToast("Your library couldn’t be read.", {
          action: { label: "Try again", onPress: reloadQueries },
        }),
    }),
  });
  database.addChangeListener(reloadQueries);
  return queryClient;
}

/** Opens the library, and runs its upkeep at launch and on each foreground. */
export default function useLibraryLaunch(services) {
  const [launch, setLaunch] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    openLibrary(services).then(
      (library) =>
        setLaunch({ library, queryClient: createQueryClient(library) }),
      (error) => setLaunch({ error }),
    );
  }, [services, attemptCount]);

  useEffect(() => {
    if (!launch.library) return undefined;
    runLaunchTasks(launch.library);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") runForegroundTasks(launch.library);
    });
    return () => subscription.remove();
  }, [launch.library]);

  return { ...launch, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}
