import { openLibrary } from "../../app/library/openLibrary";
import { createImageCodec } from "./images";
import { createDeferred } from "./stubs";
import { createTestLibrary } from "./testLibrary";

export const FAULT_TYPES = ["crash", "full disk"];

const FILE_STEPS = ["readBytes", "writeBytes", "getByteCount", "deleteFile"];
const DATABASE_STEPS = ["execAsync", "runAsync", "getAllAsync"];

function needsDiskSpace(methodName, [statement]) {
  return (
    methodName === "writeBytes" ||
    /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(statement)
  );
}

/** Runs `operation(library)` with a fault from step `faultIndex` on. */
async function runWithFault(services, faultType, faultIndex, operation) {
  const crash = createDeferred();
  // Steps are counted from when the library is open.
  let stepCount = -Infinity;

  const interceptStep =
    (target, methodName) =>
    async (...parameters) => {
      const stepIndex = stepCount++;
      const isUnaffected =
        faultType === "full disk" && !needsDiskSpace(methodName, parameters);
      if (stepIndex < faultIndex || isUnaffected)
        return target[methodName](...parameters);
      if (methodName === "writeBytes") {
        const [uri, bytes] = parameters;
        await target.writeBytes(uri, bytes.subarray(0, bytes.length / 2));
      }
      if (faultType === "full disk")
        throw new Error("The operation couldn’t be completed.");
      crash.resolve(null);
      return createDeferred().promise;
    };
  const interceptSteps = (target, methodNames) => ({
    ...target,
    ...Object.fromEntries(
      methodNames.map((name) => [name, interceptStep(target, name)]),
    ),
  });

  const files = {
    ...interceptSteps(services.files, FILE_STEPS),
    getFreeByteCount: async () => 0,
  };
  const library = await openLibrary({
    ...services,
    files,
    images: createImageCodec(files),
    openConnection: async () =>
      interceptSteps(services.connection, DATABASE_STEPS),
  });
  library.recognitionQueue = { processPending() {} };
  stepCount = 0;

  const outcome = operation(library).then(
    () => null,
    (error) => error,
  );
  const error = await Promise.race([outcome, crash.promise]);
  // A killed process loses its open transaction.
  await services.connection.execAsync("ROLLBACK").catch(() => {});
  return { error, hasFaulted: stepCount > faultIndex };
}

/**
 * For every file and database step of `operation`: prepares a new library,
 * injects the fault at that step, and calls `verifyState`. Returns the step count.
 */
export async function injectAtEveryStep(
  faultType,
  { prepareState, operation, verifyState },
) {
  jest.spyOn(console, "warn").mockImplementation();
  for (let faultIndex = 0; ; faultIndex++) {
    const library = await createTestLibrary();
    const state = await prepareState?.(library);
    const { error, hasFaulted } = await runWithFault(
      library,
      faultType,
      faultIndex,
      (faultyLibrary) => operation(faultyLibrary, state),
    );
    if (!hasFaulted) return faultIndex;
    await verifyState(library, { error, state });
  }
}
