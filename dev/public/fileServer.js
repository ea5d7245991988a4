// A service worker that serves /storage/* from the origin private file system,
// so that stored files have URLs, as they have file:// URIs on a phone.

async function readStoredFile(pathname) {
  const names = pathname.split("/").slice(1).map(decodeURIComponent);
  let directory = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1))
    directory = await directory.getDirectoryHandle(name);
  const handle = await directory.getFileHandle(names.at(-1));
  return new Response(await handle.getFile());
}

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith("/storage/")) return;
  event.respondWith(
    readStoredFile(pathname).catch(() => new Response(null, { status: 404 })),
  );
});

self.addEventListener("message", () => self.clients.claim());
