import { DriverName, Vehicle } from '@freight/domain/contract/fleet';
import { pageOf, Reference } from '@freight/domain/contract/shapes';
import { idParams, says, wholeListSchema } from '@freight/domain/schemas/fields';
import { driverLookupSchema } from '@freight/domain/schemas/profile';
import { reviewSchema } from '@freight/domain/schemas/review';
import { trailerSchema } from '@freight/domain/schemas/trailer';
import { vehicleSchema } from '@freight/domain/schemas/vehicle';
import { z } from 'zod';
import { joinVehicle, leaveVehicle, lookUpDriver } from './drivers.js';
import { concernsUser, TRAILERS, VEHICLES } from './kinds.js';
import { listRecords } from './read.js';
import { reviewRecord } from './review.js';
import { deleteRecord, saveRecord } from './save.js';

export async function fleetRoutes(app, { context }) {
  function addRoutes(kind, body, filters = {}) {
    const { name } = kind;
    const params = idParams;

    app.get(
      `/${name}s`,
      {
        schema: {
          summary: `The ${name}s that the user owns or may drive`,
          querystring: wholeListSchema.extend(filters),
          reply: pageOf(kind.shape),
        },
      },
      ({ user, query }) => {
        const listed = query.withInvitations ? concernsUser(user.id) : kind.usableBy(user.id);
        return listRecords(context.db, kind, listed, user, query);
      },
    );

    app.get(
      `/ops/users/:id/${name}s`,
      {
        schema: {
          summary: `A person’s ${name}s`,
          params,
          querystring: wholeListSchema,
          reply: pageOf(kind.shape),
        },
      },
      ({ params: { id }, user, query }) => {
        const listed = kind === VEHICLES ? concernsUser(id) : kind.usableBy(id);
        return listRecords(context.db, kind, listed, user, query);
      },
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
          summary: `Approve or reject a ${name}, or withdraw its approval`,
          params,
          body: reviewSchema,
          reply: kind.shape,
        },
      },
      (request) => reviewRecord(context, kind, request.params.id, request.user, request.body),
    );
  }

  addRoutes(VEHICLES, vehicleSchema(context), {
    withInvitations: z.stringbool(says('choice_invalid')).default(false),
  });
  addRoutes(TRAILERS, trailerSchema(context));

  app.post(
    '/vehicles/:id/join',
    {
      schema: {
        summary: 'Agree to drive a vehicle, as its invited driver',
        params: idParams,
        reply: Vehicle,
      },
    },
    ({ params, user }) => joinVehicle(context, params.id, user),
  );

  app.post(
    '/vehicles/:id/leave',
    {
      schema: {
        summary: 'Stop being the driver of an idle vehicle, or decline an invitation',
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
