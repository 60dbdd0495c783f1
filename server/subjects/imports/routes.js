import { Import, RememberedShippers, Workbook } from '@freight/domain/contract/imports';
import { LIMITS } from '@freight/domain/limits';
import { record } from '@freight/domain/schemas/fields';
import { importChoicesSchema, importQuerySchema } from '@freight/domain/schemas/import';
import { templateSheets } from '@freight/domain/sheets/template';
import { z } from 'zod';
import { acceptForms, uploadedFile } from '../../platform/http/forms.js';
import { listRememberedShippers } from './layouts.js';

const REFUSALS = { tooLarge: 'sheet_too_large', malformed: 'malformed_sheet_upload' };

// A part arrives parsed only if it said that it is JSON.
function fromJson(part) {
  try {
    return typeof part === 'string' ? JSON.parse(part) : part;
  } catch {
    return part;
  }
}

const form = record({
  file: uploadedFile,
  choices: z.preprocess(fromJson, importChoicesSchema).prefault({}),
});

export async function importRoutes(app, { context }) {
  const readForm = await acceptForms(app, {
    schema: form,
    refusals: REFUSALS,
    fieldBytes: LIMITS.jsonBytes,
  });

  app.post(
    '/ops/offers/import',
    {
      config: { form, onlyLooks: ({ query }) => query.preview },
      schema: {
        summary: 'Publish the loads of a CSV or XLSX file',
        description: 'A preview stores nothing. Sending a row again publishes nothing twice.',
        consumes: ['multipart/form-data'],
        querystring: importQuerySchema,
        reply: Import,
      },
    },
    async (request) => {
      const { query, language } = request;
      const sent = await readForm(request);
      const { importOffers } = await import('./importOffers.js');
      return importOffers(context, { ...sent, isPreview: query.preview, language });
    },
  );

  app.get(
    '/ops/offers/import/template.xlsx',
    { schema: { summary: 'A workbook to fill in, in the reader’s language', reply: Workbook } },
    async ({ language }, reply) => {
      const { writeWorkbook } = await import('../../platform/sheets/workbook.js');
      const workbook = await writeWorkbook(templateSheets(language, context.region));
      return reply.type(Workbook.mediaTypes[0]).send(workbook);
    },
  );

  app.get(
    '/ops/offers/import/shippers',
    { schema: { summary: 'The shippers whose columns are remembered', reply: RememberedShippers } },
    () => listRememberedShippers(context.db),
  );
}
