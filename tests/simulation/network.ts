import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Random } from './random';

export interface Message {
  url: string;
  request: RequestInit;
  resolve: (response: Response) => void;
  reject: (error: Error) => void;
}

export type Network = ReturnType<typeof createNetwork>;

/** Clients do nothing but promise work between messages, so one turn lets them all come to rest. */
export const rest = nextTurn;

/** Holds every request until the run decides its fate, then makes it over real HTTP. */
export function createNetwork(
  random: Random,
  onExchange: (message: Message, body: any) => Promise<void>,
) {
  const steps: { run: (isFaulty: boolean) => Promise<unknown> }[] = [];

  async function reachServer(message: Message) {
    const { signal: _ignored, ...request } = message.request;
    const response = await fetch(message.url, {
      ...request,
      headers: { ...(request.headers as object), connection: 'close' },
    });
    const body: unknown = await response.json();
    await onExchange(message, body);
    return { status: response.status, body };
  }

  function hold(message: Message) {
    const lose = () => message.reject(new TypeError('Network request failed'));
    steps.push({
      async run(isFaulty) {
        if (isFaulty && random.chance(0.1)) {
          lose();
          // The device has given up on it, yet it may still arrive, long after later ones.
          if (random.chance(0.5)) steps.push({ run: () => reachServer(message) });
          return;
        }
        if (isFaulty && random.chance(0.1)) await reachServer(message);
        const { status, body } = await reachServer(message);
        steps.push({
          async run(isStillFaulty) {
            if (isStillFaulty && random.chance(0.12)) return lose();
            message.resolve(Response.json(body, { status }));
          },
        });
      },
    });
  }

  async function step(isFaulty: boolean) {
    const [next] = steps.splice(isFaulty ? random.below(steps.length || 1) : 0, 1);
    await next?.run(isFaulty);
    await rest();
  }

  return {
    hold,
    /** Delivers, drops, repeats or delays one message, picked out of order. */
    stumble: () => step(true),
    /** Delivers everything, and whatever that leads to, without a fault. */
    async drain() {
      await rest();
      for (let count = 0; steps.length > 0; count += 1) {
        if (count > 5000) throw new Error('The devices never came to rest');
        await step(false);
      }
    },
  };
}
