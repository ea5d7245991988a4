import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createQueryClient } from "../context/queryClient";
import {
  openLibrary,
  runForegroundTasks,
  runLaunchTasks,
} from "../library/openLibrary";

/** Opens the library, and runs maintenance at launch and on each foreground. */
export default function useLibraryLaunch(services) {
  const [launch, setLaunch] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    openLibrary(services).then(
      (library) =>
        setLaunch({
          library,
          queryClient: createQueryClient(library.database),
        }),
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
