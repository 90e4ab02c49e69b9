// The published types leave out the size that is known before decoding, and `dispose`.
declare module 'heic-decode' {
  interface Image {
    width: number;
    height: number;
    decode(): Promise<{ data: Uint8ClampedArray; width: number; height: number }>;
  }
  export function all(file: { buffer: Uint8Array }): Promise<Image[] & { dispose(): void }>;
}
