import { readFileSync } from "node:fs";
import path from "node:path";
import { runExpo } from "../../dev/node/expo";
import { ROOT_DIRECTORY } from "../../dev/node/paths";
import { createTemporaryDirectory, listFiles } from "../support/directories";

const DEVELOPMENT_SOURCE =
  /^\/(dev|test)\/|sqlite-wasm|paddleocr|onnxruntime|react-native-web/;

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  // The bytecode compiler is not distributed for Arm Linux.
  const bytecodeFlags = process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(ROOT_DIRECTORY, [
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...bytecodeFlags,
  ]);
}, 900_000);

test.each(["ios", "android"])(
  "the %s bundle has the phone entry and no development code",
  (platform) => {
    const mapPath = listFiles(outputDirectory).find(
      (name) => name.includes(`/${platform}/`) && name.endsWith(".map"),
    );
    const { sources } = JSON.parse(
      readFileSync(path.join(outputDirectory, mapPath)),
    );
    expect(sources).toEqual(
      expect.arrayContaining(["/index.js", "/app/device/recognition.js"]),
    );
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual(
      [],
    );
  },
);
