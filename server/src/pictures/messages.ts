import type { ErrorBody } from '@wedding/contract';
import type { jobs } from './worker/jobs';

export type JobName = keyof typeof jobs;
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof jobs)[Name]>>;

export interface Order {
  job: JobName;
  path: string;
}

export type Report = { result: unknown } | { refusal: ErrorBody } | { fault: string };
