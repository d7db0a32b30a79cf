import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

export type Random = ReturnType<typeof seededRandom>;

/** Everything random in a run comes from here, so a seed replays it. */
export function seededRandom(seed: string) {
  let drawn = 0;
  const bytes = () => createHash('sha256').update(`${seed} ${drawn++}`).digest();
  const below = (limit: number) => bytes().readUInt32BE() % limit;
  return {
    below,
    chance: (probability: number) => below(1000) < probability * 1000,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items.length === 0 ? undefined : items[below(items.length)],
    id: () => uuid({ random: bytes().subarray(0, 16) }),
  };
}
