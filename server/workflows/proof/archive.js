import { proofFileName } from '@freight/domain/proof';
import { streamZip } from '../../platform/zip.js';
import { loadTrip } from '../../subjects/trips/access.js';
import { makeProof } from './proof.js';

/** Each proof is printed when the download reaches it, so memory holds about one at a time. */
export function zipProofs(context, deliveries, edition) {
  async function* pdfOf({ id }) {
    yield makeProof(context, await loadTrip(context.db, { isAgent: true }, id), edition);
  }
  const files = deliveries.map((delivery) => ({
    name: proofFileName(delivery, edition),
    content: pdfOf(delivery),
    compress: false,
  }));
  return streamZip(files, new Date(context.now()));
}
