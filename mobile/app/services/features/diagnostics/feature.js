import { LIMITS } from '@freight/domain/limits';
import { HOUR_MS } from '@freight/domain/time/units';

import { isCounting } from '../../kernel/log/log.js';
import { selectOnline } from '../../kernel/sync/slice.js';
import { trackingFeature } from '../tracking/feature.js';

// The driver pays for these, and an hour of tracking has little to spare.
const BYTES_AN_HOUR = 8000;
// A request's headers, and its reply.
const REQUEST_BYTES = 1200;

const isUnsent = (line) => line.sentCount < line.count;
const isNewFault = (line) => line.kind !== 'start' && line.sentCount === 0;
const onTheWire = ({ sentCount, ...line }) => line;

function firstThatFit(lines, room) {
  const report = { lines: [], bytes: REQUEST_BYTES };
  for (const line of lines.slice(0, LIMITS.logLinesPerReport).map(onTheWire)) {
    const bytes = report.bytes + JSON.stringify(line).length;
    if (bytes > room) break;
    report.lines.push(line);
    report.bytes = bytes;
  }
  return report;
}

/** Sends the log to our server: a new fault at once, and starts and repeats when it costs little. */
function startReporting({ device, scope, store, api, lanes, log }) {
  function nextReport({ lines, spent }, isHurried) {
    const now = device.now();
    const hour = spent && Math.abs(now - spent.since) < HOUR_MS ? spent : { since: now, bytes: 0 };
    const news = lines.filter(isNewFault);
    const others = lines.filter((line) => isUnsent(line) && !isNewFault(line));
    const isDue = (line) => !isCounting(line, now) || (isHurried && device.appState.isActive());
    if (news.length === 0 && !others.some(isDue)) return null;

    // Half of the allowance is kept for a fault that may yet come.
    const allowance = news.length > 0 ? BYTES_AN_HOUR : BYTES_AN_HOUR / 2;
    const report = firstThatFit([...news, ...others], allowance - hour.bytes);
    if (report.lines.length === 0) return null;
    return { lines: report.lines, spent: { ...hour, bytes: hour.bytes + report.bytes } };
  }

  async function sendNext({ isHurried }) {
    const report = nextReport(await log.read(), isHurried);
    if (!report || scope.isClosed() || !selectOnline(store.getState())) return false;
    // Counted first and on disk, since a failed request costs too and Android may restart the app
    // for every fix. What cannot be counted waits until the app is open.
    const isCounted = await log.change(() => ({ spent: report.spent }));
    if (!isCounted && !device.appState.isActive()) return false;

    await api.post('/diagnostics', { lines: report.lines }).catch((error) => {
      // Lines that the server cannot read would only hold up later ones.
      if (error.status !== 400) throw error;
    });
    const sent = new Map(report.lines.map(({ id, count }) => [id, count]));
    await log.change(({ lines }) => ({
      lines: lines.map((line) => ({ ...line, sentCount: sent.get(line.id) ?? line.sentCount })),
    }));
    return true;
  }

  scope.onClose(log.subscribe(lanes.open('diagnostics', sendNext).wake));
}

export const diagnosticsFeature = {
  name: 'diagnostics',
  needs: [trackingFeature],
  start: startReporting,
};
