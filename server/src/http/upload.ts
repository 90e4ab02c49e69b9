import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { limits } from '@wedding/contract';
import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../platform/refusal';
import { newId } from '../platform/stamps';

const formLimits = { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 };
const roomForTheForm = 64 * 1024;

const tooLarge = () =>
  new Refusal('too_large', { message: `A picture can be at most ${limits.photoBytes / 2 ** 20} MB.` });
const notOneFile = () => invalidField('file', 'Send one picture, in the field “file”.');

/** Saves the form's file at `path`, and gives its other fields. The file's name and stated type are ignored. */
async function receive(request: FastifyRequest, path: string) {
  const fields: Record<string, unknown> = {};
  let saved = false;
  for await (const part of request.parts({ limits: formLimits, isPartAFile: (name) => name === 'file' })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    await pipeline(part.file, createWriteStream(path, { flags: 'wx', mode: 0o600 }));
    if (part.file.truncated) throw tooLarge();
    saved = true;
  }
  if (!saved) throw notOneFile();
  return fields;
}

function explain(error: NodeJS.ErrnoException) {
  if (error instanceof Refusal || error.path || error.syscall === 'write') return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return tooLarge();
  if (error.code === 'FST_FILES_LIMIT') return notOneFile();
  return invalidField('body', 'The form is cut short or not valid.');
}

/** Lends `work` the uploaded file. It waits on disk, since many large ones can arrive at once. */
export async function withUpload<Result>(
  request: FastifyRequest,
  work: (path: string, fields: Record<string, unknown>) => Promise<Result>,
) {
  if (!request.isMultipart())
    throw new Refusal('wrong_type', { message: 'Send the picture as multipart/form-data.' });
  if (Number(request.headers['content-length']) > limits.photoBytes + roomForTheForm) throw tooLarge();

  const path = join(tmpdir(), `wedding-upload-${newId()}`);
  try {
    return await work(path, await receive(request, path).catch((error) => Promise.reject(explain(error))));
  } finally {
    await rm(path, { force: true });
  }
}
