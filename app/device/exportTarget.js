import { Directory, File } from "expo-file-system";

// The first code is Android's and the second is iOS's.
const CANCEL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Returns the URI of the chosen directory, or null if the user cancels. */
export async function pickDirectory() {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

export async function listEntries(directoryUri) {
  return new Directory(directoryUri).list().map((entry) => ({
    name: entry.name,
    getByteCount: () => entry.size,
    deleteEntry: () => entry.delete(),
  }));
}

/** Keeps the file's name, and rejects if the directory already has it. */
export async function copyIntoDirectory(fileUri, directoryUri) {
  await new File(fileUri).copy(new Directory(directoryUri));
}
