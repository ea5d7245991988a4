// The `files` service on the origin private file system. See fileServer.js.
const STORAGE_URL = `${location.origin}/storage`;

const isObjectUrl = (uri) => uri.startsWith("blob:");
const encodePath = (path) => path.split("/").map(encodeURIComponent).join("/");

function ignoreNotFound(error) {
  if (error.name !== "NotFoundError") throw error;
  return null;
}

async function resolveEntry(uri) {
  const names = new URL(uri).pathname
    .split("/")
    .slice(1)
    .map(decodeURIComponent);
  const name = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const directoryName of names) {
    directory = await directory.getDirectoryHandle(directoryName, {
      create: true,
    });
  }
  return { directory, name };
}

export async function startFileServer() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register("/fileServer.js");
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve);
    active.postMessage("claim");
  });
}

export const getUri = (path) => `${STORAGE_URL}/library/${encodePath(path)}`;
export const getStagingUri = (path) =>
  `${STORAGE_URL}/staging/${encodePath(path)}`;

export async function createDirectories() {
  await resolveEntry(getUri(""));
}

export async function getFreeByteCount() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export async function readBlob(uri) {
  if (isObjectUrl(uri)) return (await fetch(uri)).blob();
  const { directory, name } = await resolveEntry(uri);
  return (await directory.getFileHandle(name)).getFile();
}

export function getByteCount(uri) {
  return readBlob(uri).then(({ size }) => size, ignoreNotFound);
}

export async function readBytes(uri) {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

export async function openWriter(uri) {
  const { directory, name } = await resolveEntry(uri);
  const handle = await directory.getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  return {
    appendBytes: (bytes) => stream.write(bytes),
    closeFile: () => stream.close(),
  };
}

export async function writeBytes(uri, bytes) {
  const writer = await openWriter(uri);
  await writer.appendBytes(bytes);
  await writer.closeFile();
}

export async function copyFile(sourceUri, destinationUri) {
  await writeBytes(destinationUri, await readBlob(sourceUri));
}

export async function deleteFile(uri) {
  if (isObjectUrl(uri)) {
    URL.revokeObjectURL(uri);
    return;
  }
  const { directory, name } = await resolveEntry(uri);
  await directory.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
}

export function deleteTemporaryFiles() {
  return deleteFile(`${STORAGE_URL}/staging`);
}
