// The parts that the contract is made of. They describe JSON as it travels, and convert nothing.
import { z } from 'zod';

export const text = z.string();
export const flag = z.boolean();
export const number = z.number();
export const integer = z.int();
export const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);
export const id = z.guid();
export const instant = z.iso.datetime({ offset: true });
export const date = z.iso.date();

export const oneOf = (values) => z.enum(values);
export const listOf = (item) => z.array(item);
export const mapOf = (value) => z.record(text, value);

/** An object with these fields and no others. */
export const shape = (fields) => z.strictObject(fields);

/** One of several shapes, given by the value that its field `key` then has. */
export const variants = (key, shapes) =>
  z.discriminatedUnion(
    key,
    Object.entries(shapes).map(([value, variant]) => variant.extend({ [key]: z.literal(value) })),
  );

export const pageOf = (item) => shape({ items: listOf(item), nextCursor: text.nullable() });

/** A reply that is not JSON, such as `file('application/pdf')`. */
export const file = (...mediaTypes) => ({ mediaTypes });

export const Nothing = shape({});
export const Reference = shape({ id });
export const Point = shape({ lat: number, lng: number });
export const Failure = shape({ code: text, message: text, fields: mapOf(text).optional() });

/** In place of any acknowledgement. `status` means what it does in HTTP. */
export const SocketFailure = shape({ error: Failure.extend({ status: integer }) });
