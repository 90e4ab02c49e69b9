import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A socket on /live that records all it hears, and is closed when the test ends. */
export async function openLive(origin: string, hello?: object | string) {
  const socket = new WebSocket(`${origin}/live`);
  const heard: any[] = [];
  socket.on('message', (text) => heard.push(JSON.parse(String(text))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  if (hello) socket.send(typeof hello === 'string' ? hello : JSON.stringify(hello));

  const hears = (message: object) =>
    expect.poll(() => heard).toContainEqual(expect.objectContaining(message));
  return { socket, heard, closeCode, hears };
}

/** A socket that asks for signals, once the server has said that it is ready. */
export async function listen(origin: string, { token }: { token: string }) {
  const live = await openLive(origin, { token, signals: true });
  await live.hears({ signal: 'ready' });
  return live;
}
