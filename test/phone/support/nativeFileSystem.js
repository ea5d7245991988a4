// Expo's own in-memory implementation of its file system module.
import * as fileSystem from "../../../node_modules/expo-file-system/mocks/FileSystem";

const { FileSystemDirectory, FileSystemFile } = fileSystem;

export const FileSystem = { ...fileSystem, pickDirectoryAsync: jest.fn() };

export function readFile(uri) {
  return new FileSystemFile(uri).bytesSync();
}

export function writeCacheFile(relativePath, bytes) {
  const file = new FileSystemFile(fileSystem.cacheDirectory + relativePath);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function listFileUris(directoryUri) {
  return new FileSystemDirectory(directoryUri)
    .listAsRecords()
    .flatMap(({ isDirectory, uri }) => (isDirectory ? listFileUris(uri) : uri));
}
