import { wrap } from "comlink";
import { readBlob } from "./files";

let recognitionWorker;

export async function recognize(uri) {
  recognitionWorker ??= wrap(
    new Worker("/workers/recognition.js", { type: "module" }),
  );
  return recognitionWorker.recognizeLines(await readBlob(uri));
}
