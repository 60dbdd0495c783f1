import { DriverName } from '@freight/domain/contract/fleet';
import { pageOf, Reference } from '@freight/domain/contract/shapes';
import { idParams, wholeListSchema } from '@freight/domain/schemas/fields';
import { driverLookupSchema } from '@freight/domain/schemas/profile';
import { reviewSchema } from '@freight/domain/schemas/review';
import { trailerSchema } from '@freight/domain/schemas/trailer';
import { vehicleSchema } from '@freight/domain/schemas/vehicle';
import { lookUpDriver } from './drivers.js';
import { TRAILERS, VEHICLES } from './kinds.js';
import { listRecords } from './read.js';
import { reviewRecord } from './review.js';
import { deleteRecord, leaveVehicle, saveRecord } from './save.js';

export async function fleetRoutes(app, { context }) {
  function addRoutes(kind, body) {
    const { name } = kind;
    const params = idParams;

    app.get(
      `/${name}s`,
      {
        schema: {
          summary: `The ${name}s that the user owns or may drive`,
          querystring: wholeListSchema,
          reply: pageOf(kind.shape),
        },
      },
      ({ user, query }) => listRecords(context.db, kind, user, query),
    );

    app.put(
      `/${name}s/:id`,
      {
        schema: {
          summary: `Add or edit a ${name}, which sends it to review`,
          params,
          body,
          reply: kind.shape,
        },
      },
      (request, reply) =>
        saveRecord(context, kind, {
          id: request.params.id,
          user: request.user,
          input: request.body,
          countLookup: () => reply.countLookup(),
        }),
    );

    app.delete(
      `/${name}s/:id`,
      {
        schema: { summary: `Delete a ${name} that is not on a service`, params, reply: Reference },
      },
      async ({ params: { id }, user }) => {
        await deleteRecord(context, kind, id, user.id);
        return { id };
      },
    );

    app.post(
      `/ops/${name}s/:id/review`,
      {
        schema: {
          summary: `Approve or reject a ${name}`,
          params,
          body: reviewSchema,
          reply: kind.shape,
        },
      },
      (request) => reviewRecord(context, kind, request.params.id, request.user, request.body),
    );
  }

  addRoutes(VEHICLES, vehicleSchema(context));
  addRoutes(TRAILERS, trailerSchema(context));

  app.post(
    '/vehicles/:id/leave',
    {
      schema: {
        summary: 'Stop being the driver of an idle vehicle',
        params: idParams,
        reply: Reference,
      },
    },
    async ({ params: { id }, user }) => {
      await leaveVehicle(context, id, user.id);
      return { id };
    },
  );

  app.get(
    '/drivers/lookup',
    {
      schema: {
        summary: 'The shortened name of the driver who has a phone number',
        querystring: driverLookupSchema(context),
        reply: DriverName,
      },
      preHandler: (request, reply) => reply.countLookup(),
    },
    ({ query }) => lookUpDriver(context.db, query.phone),
  );
}
