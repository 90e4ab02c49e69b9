import { spawnSync } from 'node:child_process';

const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command with its output shown, and stops this script if it fails. */
export function run(command: string, cwd = '.', environment: Record<string, string> = {}) {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...quietExpo, ...environment },
  });
  if (status !== 0) process.exit(status ?? 1);
}
