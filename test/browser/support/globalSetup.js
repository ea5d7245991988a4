import { startWebServer } from "../../../dev/node/browser";

export default async function serveDevEntry() {
  process.env.TANSU_BASE_URL = await startWebServer();
}
