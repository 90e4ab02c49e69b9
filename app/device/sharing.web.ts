import type { SharedFile } from './sharing';

export async function shareText(text: string) {
  // Absent over plain HTTP and on most desktops.
  if (!('share' in navigator)) return false;
  return navigator.share({ text }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export async function shareFile({ name, mimeType, bytes }: SharedFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
