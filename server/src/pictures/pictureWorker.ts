import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { Refusal } from '../platform/refusal';
import type { JobName, JobResult, Order, Report } from './messages';

const idleMs = 60_000;
const longestJobMs = 120_000;
/** Below the server's, yet not so low that a busy machine keeps a selfie waiting for half a minute. */
const workerPriority = Math.min(getPriority() + 5, constants.priority.PRIORITY_LOW);
/**
 * It reads strangers' files, so it gets none of the server's settings. This one makes glibc give large
 * buffers back once they are freed.
 */
const workerEnvironment = { MALLOC_MMAP_THRESHOLD_: '131072' };

/**
 * A child process that does one job at a time, so that a file which crashes a decoder fails its own job
 * and nothing else. It starts with the first job, and ends when idle to give its memory back.
 */
export class PictureWorker {
  private child?: ChildProcess;
  private lastJob: Promise<unknown> = Promise.resolve();
  private deadline?: NodeJS.Timeout;
  closed = false;

  constructor(private readonly script: string) {}

  run<Name extends JobName>(job: Name, path: string) {
    const result = this.lastJob.then(() => this.carryOut({ job, path }));
    this.lastJob = result.catch(() => undefined);
    return result as Promise<JobResult<Name>>;
  }

  async close() {
    this.closed = true;
    this.endChild();
    await this.lastJob;
    clearTimeout(this.deadline);
  }

  private startChild() {
    const child = fork(this.script, { serialization: 'advanced', env: workerEnvironment, execArgv: [] });
    const forget = () => {
      if (this.child === child) this.child = undefined;
    };
    child.on('error', forget).once('exit', forget);
    if (child.pid) setPriority(child.pid, workerPriority);
    return child;
  }

  private endChild() {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private endChildIn(ms: number) {
    clearTimeout(this.deadline);
    this.deadline = setTimeout(() => this.endChild(), ms).unref();
  }

  private async carryOut(order: Order) {
    if (this.closed) throw new Error('The picture worker is closed.');
    const child = (this.child ??= this.startChild());
    const ended = new AbortController();
    const abort = () => ended.abort();
    child.once('exit', abort).send(order);
    this.endChildIn(longestJobMs);
    try {
      const [report] = (await once(child, 'message', { signal: ended.signal })) as [Report];
      if ('result' in report) return report.result;
      if ('refusal' in report) throw new Refusal(report.refusal.code, report.refusal);
      // After a fault, its wasm memory cannot be trusted.
      this.endChild();
      throw new Error(`The picture worker failed: ${report.fault}`);
    } catch (error) {
      if (!ended.signal.aborted) throw error;
      // The likeliest cause of a crash or a hang is the file.
      if (child.signalCode && !this.closed)
        throw new Refusal('broken_picture', { message: 'The server could not read this picture.' });
      throw new Error('The picture worker ended during a job.');
    } finally {
      child.off('exit', abort);
      this.endChildIn(idleMs);
    }
  }
}
