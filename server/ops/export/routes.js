import { file } from '@freight/domain/contract/shapes';
import { serviceFiltersSchema } from '@freight/domain/schemas/serviceFilters';
import { languageOf } from '../../platform/language.js';

export async function exportRoutes(app, { context }) {
  app.get(
    '/ops/services.csv',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'The filtered services for a spreadsheet, with times, waiting, distance and money',
        querystring: serviceFiltersSchema(),
        reply: file('text/csv'),
      },
    },
    async ({ query, headers }, reply) => {
      const { servicesAsCsv } = await import('./servicesCsv.js');
      const csv = await servicesAsCsv(context, query, languageOf(headers['accept-language']));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="services.csv"')
        .send(csv);
    },
  );
}
