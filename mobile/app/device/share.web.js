import { setStringAsync } from 'expo-clipboard';

const KEPT_MS = 60_000;

// Most desktop browsers have no share sheet, and the others refuse once the tap is a few seconds old.
async function wasOffered(data) {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    ({ name }) => name === 'AbortError',
  );
}

export const share = {
  async text(text) {
    if (await wasOffered({ text })) return 'shared';
    return (await setStringAsync(text)) ? 'copied' : 'notCopied';
  },

  async pdf(file) {
    if (await wasOffered({ files: [file] })) return;
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
  },
};
