import * as v from 'valibot';

const FORMAT_VERSION = 1;

export type Fields = Record<string, unknown>;

/** How one kind of stored JSON object is validated. */
export interface ValueFormat<T extends object> {
  schema: v.GenericSchema<unknown, T>;
  /** Keeps the valid parts of `fields` and has defaults for the rest; `{}` gives the empty value. */
  salvage(fields: Fields): T;
}

type DecodedValue<T> = { status: 'valid' | 'malformed'; value: T } | { status: 'newer' };

function isObject(data: unknown): data is Fields {
  return typeof data === 'object' && data !== null;
}

function parseFields(text: string): Fields {
  try {
    const data: unknown = JSON.parse(text);
    return isObject(data) ? data : {};
  } catch {
    return {};
  }
}

export function encodeValue(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...value });
}

/** `text` is null for a key that does not exist. */
export function decodeValue<T extends object>(
  format: ValueFormat<T>,
  text: string | null,
): DecodedValue<T> {
  if (text === null) return { status: 'valid', value: format.salvage({}) };

  const fields = parseFields(text);
  if (typeof fields.version === 'number' && fields.version > FORMAT_VERSION) {
    return { status: 'newer' };
  }
  const result = v.safeParse(format.schema, fields, { abortEarly: true });
  return result.success && fields.version === FORMAT_VERSION
    ? { status: 'valid', value: result.output }
    : { status: 'malformed', value: format.salvage(fields) };
}

/** The valid items of `data`; none if it is no array. */
export function salvageItems<T>(itemSchema: v.GenericSchema<T>, data: unknown): T[] {
  return Array.isArray(data) ? data.filter((item) => v.is(itemSchema, item)) : [];
}

/** The valid fields of `data`, with `defaults` for the others. */
export function salvageFields<T extends object>(
  schema: v.GenericSchema<T> & { entries: v.ObjectEntries },
  data: unknown,
  defaults: T,
): T {
  const fields = isObject(data) ? data : {};
  const validFields = Object.entries(schema.entries)
    .filter(([name, fieldSchema]) => v.is(fieldSchema, fields[name]))
    .map(([name]) => [name, fields[name]]);
  return { ...defaults, ...Object.fromEntries(validFields) };
}
