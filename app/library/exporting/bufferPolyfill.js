import { Buffer } from "buffer";

// jszip accepts stream inputs only if Buffer is defined when it loads.
globalThis.Buffer ??= Buffer;
