import { PhotoRelease, ShipperProofs } from '@freight/domain/contract/proof';
import { file, pageOf } from '@freight/domain/contract/shapes';
import { Download } from '@freight/domain/contract/users';
import { foldText } from '@freight/domain/foldText';
import { id, idParams, line, record } from '@freight/domain/schemas/fields';
import {
  archiveFields,
  archiveSchema,
  periodSchema,
  photoReleaseSchema,
  proofSchema,
} from '@freight/domain/schemas/proof';
import { holderOfPass, issuePass } from '../../subjects/auth/passes.js';
import { loadTrip } from '../../subjects/trips/access.js';
import { chooseDeliveries, listShippers } from './deliveries.js';
import { PRINTING, sendProof } from './proof.js';
import { listReleases, setRelease } from './releases.js';

const wholeList = (items) => ({ items, nextCursor: null });

// It is also its pass's use, so a pass opens no other archive.
const archivePath = ({ shipper, from, to, copy, language }) =>
  `/proofs.zip?${new URLSearchParams({ shipper, from, to, copy, language })}`;

const archiveName = ({ shipper, from, to }) =>
  `${[...(foldText(shipper).match(/[a-z0-9]+/g) ?? []), from, to].join('-')}.zip`;

export async function proofRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/services/:id/proof.pdf',
    {
      config: PRINTING,
      schema: {
        summary: 'The proof of delivery, by default in the language of Accept-Language',
        params: idParams,
        querystring: proofSchema,
        reply: file('application/pdf'),
      },
    },
    async ({ user, params, query, language }, reply) =>
      sendProof(context, reply, await loadTrip(db, user, params.id), { language, ...query }),
  );

  app.get(
    '/ops/services/:id/releases',
    {
      schema: {
        summary: 'The photos that reach the customer only once released',
        params: idParams,
        reply: pageOf(PhotoRelease),
      },
    },
    async ({ user, params }) =>
      wholeList(await listReleases(db, (await loadTrip(db, user, params.id)).id)),
  );

  app.put(
    '/ops/services/:id/releases/:photoId',
    {
      schema: {
        summary: 'Release a photo to the customer, or hold it back again',
        params: idParams.extend({ photoId: id }),
        body: photoReleaseSchema,
        reply: PhotoRelease,
      },
    },
    ({ params, body }) => setRelease(context, params.id, params.photoId, body),
  );

  app.get(
    '/ops/proofs',
    {
      schema: {
        summary: 'The shippers that have deliveries between two days',
        querystring: periodSchema,
        reply: pageOf(ShipperProofs),
      },
    },
    async ({ query }) => wholeList(await listShippers(context, query)),
  );

  app.post(
    '/ops/proofs',
    {
      schema: {
        summary: 'A short-lived address for a ZIP of a shipper’s proofs',
        body: archiveSchema,
        reply: Download,
      },
    },
    async ({ user, body, language }) => {
      await chooseDeliveries(context, body);
      const path = archivePath({ language, ...body });
      const { pass, expiresAt } = issuePass(context, path, user.sessionId);
      return { url: `${path}&pass=${pass}`, expiresAt };
    },
  );

  app.get(
    '/proofs.zip',
    {
      config: { public: true },
      exposeHeadRoute: false,
      schema: {
        summary: 'A shipper’s proofs, at the address that POST /ops/proofs gives',
        querystring: record({ ...archiveFields, pass: line }).partial(),
        reply: file('application/zip'),
      },
    },
    async ({ query: { pass = '', ...wanted } }, reply) => {
      await holderOfPass(context, archivePath(wanted), pass);
      const deliveries = await chooseDeliveries(context, wanted);
      const { zipProofs } = await import('./archive.js');
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="${archiveName(wanted)}"`)
        .send(zipProofs(context, deliveries, wanted));
    },
  );
}
