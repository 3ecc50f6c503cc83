import { gzipSync } from 'node:zlib';
import { clubIso } from '@club/domain/time/zone';
import type { z } from 'zod';

// Walking the value is several times faster than giving JSON.stringify a replacer.
function withClubTimes(value: unknown, zone: string): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Date) return clubIso(value, zone);
  const container = value as Record<string, unknown>;
  for (const key in container) container[key] = withClubTimes(container[key], zone);
  return value;
}

/** JSON of only the fields that `schema` names, with instants in club time. */
export function serialize<Schema extends z.ZodType>(schema: Schema, value: z.input<Schema>, zone: string): string {
  return JSON.stringify(withClubTimes(schema.parse(value), zone));
}

/** A reply that its handler has put together from `serialize`d parts, to reuse those that many callers share. */
export class Serialized {
  private packed: Buffer | undefined;
  private sent = 0;

  constructor(readonly json: Buffer) {}

  /** Compressing costs more than sending once, so it is done only for a reply that turns out to be shared. */
  gzipped(): Buffer | undefined {
    if (this.sent++ === 1) this.packed = gzipSync(this.json);
    return this.packed;
  }
}

type Item = [id: string, json: string];
const LIST_START = '{"items":[';

/** A whole list that is the same for many callers, but for a few items. */
export class SerializedList extends Serialized {
  private readonly ranges = new Map<string, { start: number; end: number }>();

  constructor(items: Item[]) {
    super(Buffer.from(`${LIST_START}${items.map(([, json]) => json).join()}],"next":null}`));
    let start = LIST_START.length;
    for (const [id, json] of items) {
      const end = start + Buffer.byteLength(json);
      this.ranges.set(id, { start, end });
      start = end + 1;
    }
  }

  /** `items` come in the list's order. */
  replacing(items: Item[]): Serialized {
    const parts: Buffer[] = [];
    let kept = 0;
    for (const [id, json] of items) {
      const { start, end } = this.ranges.get(id) as { start: number; end: number };
      parts.push(this.json.subarray(kept, start), Buffer.from(json));
      kept = end;
    }
    return new Serialized(Buffer.concat([...parts, this.json.subarray(kept)]));
  }
}
