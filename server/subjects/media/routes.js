import multipart from '@fastify/multipart';
import { Jpeg, Upload } from '@freight/domain/contract/media';
import { LIMITS } from '@freight/domain/limits';
import { id, idParams, record } from '@freight/domain/schemas/fields';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { media } from '../../db/schema/media.js';
import { parseInput, Refusal } from '../../platform/errors.js';
import { keyOf } from './photoStores.js';
import { createUploads } from './quota.js';
import { isVisibleTo } from './uses.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
// Three days of trips and chats hold fewer photos, and a phone sends them one at a time.
const UPLOADS_PER_MINUTE = 300;

const upload = record({
  id,
  file: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }),
});

async function readForm(request) {
  if (request.headers['content-length'] > LIMITS.uploadBytes + FORM_OVERHEAD_BYTES) {
    throw new Refusal(413, 'upload_too_large');
  }
  const form = new Map();
  try {
    for await (const part of request.parts()) {
      form.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal(413, 'upload_too_large');
    throw new Refusal(400, 'malformed_upload');
  }
  return parseInput(upload, Object.fromEntries(form));
}

export async function mediaRoutes(app, { context }) {
  const save = createUploads(context);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 8, fieldSize: 1024 },
  });

  app.post(
    '/media',
    {
      config: { form: upload, rateLimit: { max: UPLOADS_PER_MINUTE } },
      schema: {
        summary: 'Upload a JPEG',
        description: 'The client makes `id`. Sending the same photo again changes nothing.',
        consumes: ['multipart/form-data'],
        reply: Upload,
      },
    },
    async (request) => {
      const { id, file } = await readForm(request);
      await save(request.user, { id, jpeg: file });
      return { id, remoteUrl: `/media/${id}` };
    },
  );

  app.get(
    '/media/:id',
    { schema: { summary: 'Download a photo', params: idParams, reply: Jpeg } },
    async (request, reply) => {
      const [photo] = await context.db
        .select()
        .from(media)
        .where(and(eq(media.id, request.params.id), isVisibleTo(request.user)));
      if (!photo) throw new Refusal(404, 'not_found');
      const bytes = await context.photoStore.get(keyOf(photo));
      if (!bytes) {
        request.log.error({ mediaId: photo.id }, 'the photo store lacks a recorded photo');
        throw new Refusal(404, 'not_found');
      }
      return reply.type('image/jpeg').send(bytes);
    },
  );
}
