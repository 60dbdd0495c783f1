import axios from 'axios';

import { NoAnswer, Refusal } from '../errors.js';

const TRY_LATER = [408, 429];
const FILE_TYPES = ['image/jpeg', 'application/pdf'];

const isErrorShape = (body) => typeof body?.code === 'string' && typeof body.message === 'string';

// A captive portal answers 200 too, so a success counts only in the form that was asked for.
function isOurAnswer({ status, headers, data, config }) {
  if (status >= 300) return isErrorShape(data);
  if (config.responseType === 'arraybuffer') return FILE_TYPES.includes(headers['content-type']);
  return typeof data === 'object' && data !== null;
}

/**
 * Returns `send(request)`, which gives the body, or throws a Refusal or NoAnswer.
 * `onReach(bool)` hears whether each request reached our server, and `clock` and `memory` its time.
 */
export function createHttp({ config, language, clock, memory, onReach = () => {} }) {
  const client = axios.create({
    baseURL: config.apiUrl,
    timeout: config.timing.request,
    headers: { Accept: '*/*', 'Accept-Language': language },
    validateStatus: null,
  });

  return async function send(request) {
    const hearTime = clock?.awaitServerTime();
    const response = await client.request(request).catch((cause) => {
      if (!axios.isAxiosError(cause)) throw cause;
      onReach(false);
      throw new NoAnswer({ cause });
    });
    const { status, headers, data } = response;
    const isOurs = isOurAnswer(response);
    // The error of a download comes as bytes, so only its status can be read.
    const isDownloadError = request.responseType === 'arraybuffer' && [401, 404].includes(status);
    onReach(isOurs || isDownloadError);
    // A download may come from a cache, with the date of its first fetch.
    if (isOurs && request.responseType !== 'arraybuffer') {
      hearTime?.(headers.date);
      if (headers['heard-at']) memory.hear(Number(headers['heard-at']));
    }

    if (isDownloadError) throw new Refusal({ code: 'not_found', status });
    if (!isOurs || status >= 500 || TRY_LATER.includes(status)) {
      throw new NoAnswer({ retryAfterMs: (Number(headers['retry-after']) || 0) * 1000 });
    }
    if (status >= 300) throw new Refusal({ ...data, status });
    return data;
  };
}
