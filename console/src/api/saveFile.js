/** Has the browser download an address. Without a `name`, the server's stands. */
export const saveFrom = (href, name = '') =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

/** Hands a fetched file to the browser's downloads. */
export function saveFile(blob, name) {
  const href = URL.createObjectURL(blob);
  saveFrom(href, name);
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
