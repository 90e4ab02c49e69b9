import { build } from 'esbuild';
import manifest from '../package.json';

/** Bundles our own code. Libraries stay outside, so `outdir` must be able to reach node_modules. */
export const bundleServer = (outdir: string, entryPoint = 'server/src/main.ts') =>
  build({
    entryPoints: [entryPoint],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
