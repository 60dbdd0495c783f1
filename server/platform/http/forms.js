import multipart from '@fastify/multipart';
import { LIMITS } from '@freight/domain/limits';
import { z } from 'zod';
import { parseInput, Refusal } from '../errors.js';

const FORM_OVERHEAD_BYTES = 15 * 1024;

export const uploadedFile = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

/**
 * Has a plugin's routes take a multipart form with one file, and returns `readForm(request)`.
 * `refusals` gives the codes for a form that is `tooLarge` or `malformed`.
 */
export async function acceptForms(app, { schema, refusals, fieldBytes = 1024 }) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: fieldBytes },
  });

  return async (request) => {
    if (request.headers['content-length'] > LIMITS.uploadBytes + fieldBytes + FORM_OVERHEAD_BYTES) {
      throw new Refusal(413, refusals.tooLarge);
    }
    const form = new Map();
    try {
      for await (const part of request.parts()) {
        form.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
      }
    } catch (error) {
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal(413, refusals.tooLarge);
      throw new Refusal(400, refusals.malformed);
    }
    return parseInput(schema, Object.fromEntries(form));
  };
}
