import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import * as images from "./images";

async function hashBytes(bytes) {
  const hash = new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes),
  );
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
}

/** Receives a bare event name. The release queues and sends nothing. */
function track() {}

// Services whose libraries run unchanged under every entry point.
export const PORTABLE_SERVICES = {
  createId: randomUUID,
  hashBytes,
  images,
  track,
};
