import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a server script with these settings alone, and waits for it to print its loopback address. */
export async function startProcess(script: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, [script], { env: { HOST: '127.0.0.1', PORT: '0', ...settings } });
  const closed = once(child, 'close');
  const killWithUs = () => child.kill('SIGKILL');
  process.once('exit', killWithUs);
  void closed.then(() => process.off('exit', killWithUs));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /running at (http:\/\/127\.0\.0\.1:\d+)\//.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void closed.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });

  return {
    origin,
    child,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
export type NodeProcess = Awaited<ReturnType<typeof startProcess>>;
