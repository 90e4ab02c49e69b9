import { create } from 'zustand';
import { pictureRetryMs } from '../rules/pictures';

/** A new photo moves every other one on by a tile. Lingering spares fetching them all again. */
const lingerMs = 1000;

const useBlobs = create<Record<string, string | undefined>>(() => ({}));
const holds = new Map<string, { count: number; download: AbortController }>();

export const useBlobAddress = (uri: string) => useBlobs((blobs) => blobs[uri]);

async function download(uri: string, authorization: string, signal: AbortSignal) {
  const blob = await fetch(uri, { headers: { authorization }, signal })
    .then((answer) => (answer.ok ? answer.blob() : undefined))
    .catch(() => undefined);
  if (signal.aborted) return;
  if (blob) useBlobs.setState({ [uri]: URL.createObjectURL(blob) });
  else setTimeout(() => download(uri, authorization, signal), pictureRetryMs);
}

function free(uri: string) {
  holds.get(uri)?.download.abort();
  holds.delete(uri);
  const { [uri]: address, ...others } = useBlobs.getState();
  useBlobs.setState(others, true);
  if (address) URL.revokeObjectURL(address);
}

/** Keeps a picture in a browser's memory for as long as anything shows it. Returns how to let go. */
export function holdBlob(uri: string, authorization: string) {
  const hold = holds.get(uri) ?? { count: 0, download: new AbortController() };
  holds.set(uri, hold);
  if (hold.count++ === 0) void download(uri, authorization, hold.download.signal);
  return () => void setTimeout(() => --hold.count === 0 && free(uri), lingerMs);
}
