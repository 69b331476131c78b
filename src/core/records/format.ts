import * as v from 'valibot';

/** How one kind of value is stored: as `{"version":1,"value":…}`. */
export interface Format<T> {
  readonly version: number;
  readonly schema: v.GenericSchema<unknown, T>;
  /** Brings a value stored by an earlier version to this one's shape. */
  readonly upgrade?: (value: unknown, from: number) => unknown;
}

export type Decoded<T> = { status: 'read'; value: T } | { status: 'absent' | 'damaged' | 'newer' };

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), value: v.optional(v.unknown()) }),
);

export const encode = <T>({ version }: Format<T>, value: T): string => JSON.stringify({ version, value });

export function decode<T>(format: Format<T>, text: string | null): Decoded<T> {
  if (text === null) return { status: 'absent' };
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return { status: 'damaged' };
  const { version, value } = envelope.output;
  if (version > format.version) return { status: 'newer' };
  const current = format.upgrade && version < format.version ? format.upgrade(value, version) : value;
  const parsed = v.safeParse(format.schema, current);
  return parsed.success ? { status: 'read', value: parsed.output } : { status: 'damaged' };
}
