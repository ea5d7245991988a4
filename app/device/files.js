import { mkdir } from "@dr.pogodin/react-native-fs";
import { Directory, File, Paths } from "expo-file-system";

const LIBRARY_DIRECTORY = new Directory(Paths.document, "library");
const STAGING_DIRECTORY = new Directory(Paths.cache, "staging");
const ENCODER_DIRECTORY = new Directory(Paths.cache, "ImageManipulator");

export const LIBRARY_URI = LIBRARY_DIRECTORY.uri;

export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function prepareFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The iCloud exclusion applies to everything below the directory. */
export function createDirectories() {
  return mkdir(decodeURIComponent(LIBRARY_URI), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export function getUri(relativePath) {
  return Paths.join(LIBRARY_URI, relativePath);
}

export function getStagingUri(relativePath) {
  return Paths.join(STAGING_DIRECTORY, relativePath);
}

export async function getFreeByteCount() {
  return Paths.availableDiskSpace;
}

/** Returns null if the file does not exist. */
export async function getByteCount(uri) {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

export async function readBytes(uri) {
  return new File(uri).bytes();
}

export async function writeBytes(uri, bytes) {
  prepareFile(uri).write(bytes);
}

export async function openWriter(uri) {
  const file = prepareFile(uri);
  file.create();
  const handle = file.open();
  return {
    appendBytes: async (bytes) => handle.writeBytes(bytes),
    closeFile: async () => handle.close(),
  };
}

export async function copyFile(sourceUri, destinationUri) {
  await new File(sourceUri).copy(prepareFile(destinationUri));
}

export async function deleteFile(uri) {
  deleteIfExists(new File(uri));
}

export async function deleteTemporaryFiles() {
  deleteIfExists(STAGING_DIRECTORY);
  deleteIfExists(ENCODER_DIRECTORY);
}
