import { Jpeg, Upload } from '@freight/domain/contract/media';
import { id, idParams, record } from '@freight/domain/schemas/fields';
import { and, eq } from 'drizzle-orm';
import { media } from '../../db/schema/media.js';
import { Refusal } from '../../platform/errors.js';
import { acceptForms, uploadedFile } from '../../platform/http/forms.js';
import { keyOf } from './photoStores.js';
import { createUploads } from './quota.js';
import { isVisibleTo } from './uses.js';

// Three days of trips and chats hold fewer photos, and a phone sends them one at a time.
const UPLOADS_PER_MINUTE = 300;

const upload = record({ id, file: uploadedFile });
const REFUSALS = { tooLarge: 'upload_too_large', malformed: 'malformed_upload' };

export async function mediaRoutes(app, { context }) {
  const save = createUploads(context);
  const readForm = await acceptForms(app, { schema: upload, refusals: REFUSALS });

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
