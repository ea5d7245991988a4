import { resolveArgumentPath } from "./paths";

/** Runs `commands[name](inputPath)` for the command line `name [path]`. */
export async function runCommand(commands, usage, { requiresPath }) {
  const [name, argument] = process.argv.slice(2);
  if (!Object.hasOwn(commands, name) || (requiresPath && !argument)) {
    console.error(`Usage: ${usage}`);
    process.exitCode = 2;
    return;
  }
  try {
    await commands[name](argument && resolveArgumentPath(argument));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
