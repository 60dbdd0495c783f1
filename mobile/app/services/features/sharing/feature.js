import { proofFileName } from '@freight/domain/proof';
import { NotSaved } from '../../kernel/errors.js';

const PDF = 'application/pdf';

/** What is sent to people outside the app. All of it needs a connection. */
export const sharingFeature = {
  name: 'sharing',
  start({ api, config, device, files }) {
    // So that trying again after a lost reply makes no second link.
    const unanswered = new Map();
    const linksOf = (serviceId) => `/services/${serviceId}/links`;

    return {
      listLinks: (serviceId) => api.getAll(linksOf(serviceId)),

      async makeLink(serviceId) {
        if (!unanswered.has(serviceId)) unanswered.set(serviceId, device.uuid());
        const link = await api.post(linksOf(serviceId), { id: unanswered.get(serviceId) });
        unanswered.delete(serviceId);
        return link;
      },

      revokeLink(serviceId, id) {
        unanswered.delete(serviceId);
        return api.delete(`${linksOf(serviceId)}/${id}`);
      },

      /** Resolves to a file that the system can share. */
      async downloadProof({ id, offer, photos }) {
        const bytes = await api.request({
          url: `/services/${id}/proof.pdf`,
          responseType: 'arraybuffer',
          // Android's timeout covers the whole call, and each photo takes over a minute on a slow link.
          timeout: 10 * config.timing.request * Math.max(1, photos.length),
        });
        const name = proofFileName(offer, { copy: 'full', language: device.language });
        return files.putShared(name, bytes, PDF).catch((cause) => {
          throw cause.code === 'session_closed' ? cause : new NotSaved(cause);
        });
      },
    };
  },
};
