import type { Photo } from '@wedding/contract';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { createStore } from 'zustand';
import { messageOf, Refused, Unanswered } from '../api/failure';
import { uploadPhoto } from '../api/photos';
import type { Picked } from '../device/picker';
import { previewOf, toJpeg, type PictureFile, type Preview } from '../device/pictureFiles';
import { randomKey } from '../device/randomKey';
import { deleteUploadFile, keepUploadFile, readUploadFile } from '../device/uploadFiles';
import { userStorage } from '../device/userStorage';
import { t } from '../i18n';
import { useConnection } from './connection';
import { inspect } from './pictures';

const retryMs = 3000;

/** What outlives a restart, beside the file. */
interface Kept {
  id: string;
  weddingId: string;
  name: string;
  takenAt?: string;
  order: number;
  /** Once set, every try sends the same bytes, which the server knows for one photo. */
  converted?: boolean;
  /** Why it will not be sent. */
  problem?: string;
  /** The fault was the server's own, so the same file may yet go through. */
  canRetry?: boolean;
}

export interface Upload extends Kept {
  preview?: Preview;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  tries?: number;
}

const isPassing = (error: unknown) =>
  error instanceof Unanswered || (error instanceof Refused && error.body.code === 'too_many_tries');

/** One user's photos on their way to the server. One is converted while another is sent. */
export class UploadQueue {
  readonly state = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private readonly storage;
  private readonly busy = { converting: false, sending: false };
  private sending?: AbortController;
  private closed = false;

  constructor(
    userId: string,
    private readonly onUploaded: (photo: Photo) => void,
  ) {
    this.storage = userStorage<Kept>(userId, 'uploads');
  }

  private get uploads() {
    return this.state.getState().uploads;
  }

  async restore() {
    const kept = sortBy(Object.values(await this.storage.readAll()), 'order');
    if (this.closed) return;
    this.state.setState({ uploads: kept });
    this.work();
    for (const { id } of kept.filter(({ converted }) => converted))
      this.showPreview(id, await readUploadFile(id));
  }

  /** Resolves once the whole pick is safe on the device. */
  async add(weddingId: string, pick: Picked[]) {
    for (const picked of pick) {
      if (this.closed) return;
      const id = randomKey();
      const problem = await this.keep(id, picked).catch(() => t('uploads.notKept'));
      const order = (this.uploads.at(-1)?.order ?? 0) + 1;
      const upload = { id, weddingId, name: picked.name, takenAt: picked.takenAt, order, problem };
      this.state.setState({ uploads: [...this.uploads, upload] });
      await this.save(id, {});
      this.work();
    }
  }

  async retry(id: string) {
    await this.save(id, { problem: undefined });
    this.work();
  }

  async remove(id: string) {
    this.find(id)?.preview?.release?.();
    this.state.setState({ uploads: this.uploads.filter((upload) => upload.id !== id) });
    await this.storage.remove(id);
    await deleteUploadFile(id);
  }

  work() {
    const live = this.uploads.filter(({ problem }) => !problem);
    const unconverted = live.find(({ converted }) => !converted);
    // Fewest tries first, so that a photo which never gets through holds up no other.
    const sendable = minBy(
      live.filter(({ converted }) => converted),
      ({ tries = 0 }) => tries,
    );
    if (unconverted) void this.run('converting', unconverted, () => this.convert(unconverted));
    if (sendable && useConnection.getState().online)
      void this.run('sending', sendable, () => this.send(sendable));
  }

  close() {
    this.closed = true;
    this.sending?.abort();
    for (const { preview } of this.uploads) preview?.release?.();
    this.state.setState({ uploads: [] });
  }

  private async run(lane: keyof typeof this.busy, { id }: Upload, step: () => Promise<unknown>) {
    if (this.busy[lane] || this.closed) return;
    this.busy[lane] = true;
    await step().catch((error: unknown) =>
      this.save(id, { problem: messageOf(error), canRetry: error instanceof Refused && error.status >= 500 }),
    );
    this.busy[lane] = false;
    this.work();
  }

  private async keep(id: string, picked: Picked) {
    const problem = await inspect(picked);
    if (!problem) await keepUploadFile(id, picked.file);
    return problem;
  }

  private async convert({ id }: Upload) {
    const original = await readUploadFile(id);
    // What this device cannot decode goes as it is: the server converts it, or says what is wrong.
    const jpeg = original && (await toJpeg(original).catch(() => undefined));
    if (this.closed) return;
    if (jpeg) await keepUploadFile(id, jpeg.file);
    this.showPreview(id, jpeg?.file);
    await this.save(id, { converted: true });
  }

  private async send({ id, weddingId, takenAt, tries = 0 }: Upload) {
    const file = await readUploadFile(id);
    if (this.closed) return;
    // Without its record too, it was sent from another tab of this browser.
    if (!file)
      return (await this.storage.read(id)) ? this.save(id, { problem: t('uploads.lost') }) : this.remove(id);
    const onProgress = (progress: number) => this.show(id, { progress });
    this.sending = new AbortController();
    onProgress(0);
    try {
      const photo = await uploadPhoto(weddingId, file, { takenAt, onProgress, controller: this.sending });
      if (this.closed) return;
      this.onUploaded(photo);
    } catch (error) {
      if (!isPassing(error)) throw error;
      this.show(id, { progress: undefined, tries: tries + 1 });
      return new Promise((resolve) => setTimeout(resolve, retryMs));
    }
    return this.remove(id);
  }

  private find(id: string) {
    return this.uploads.find((upload) => upload.id === id);
  }

  private show(id: string, changes: Partial<Upload>) {
    this.state.setState({
      uploads: this.uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    });
  }

  private showPreview(id: string, file: PictureFile | undefined) {
    if (file && this.find(id)) this.show(id, { preview: previewOf(file) });
  }

  private async save(id: string, changes: Partial<Kept>) {
    const upload = this.find(id);
    if (!upload || this.closed) return;
    const { preview, progress, tries, ...kept } = upload;
    await this.storage.write(id, { ...kept, ...changes });
    this.show(id, changes);
  }
}
