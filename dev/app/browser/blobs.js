// Reading a picture's address into a Blob, and handing a Blob to the user as a download.
const DOWNLOAD_START_MS = 60_000;

export const blobAt = async (uri) => (await fetch(uri)).blob();

export function download(blob, fileName) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
