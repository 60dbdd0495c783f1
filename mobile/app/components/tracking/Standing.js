import { SILENT_AFTER_MS } from '@freight/domain/tracking/sampling';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { t } from '../../content';
import { formatDuration } from '../../content/format';
import { Fact } from '../base';

/** How long a served track's truck has been seen to stand. One that has fallen silent may have left. */
export function Standing({ track: { stoppedSince, stops }, now }) {
  const stop = stoppedSince && stops.at(-1);
  if (!stop || now - stop.to > 2 * SILENT_AFTER_MS) return null;
  const duration = formatDuration((stop.to - stop.from) / 60_000);
  return <Fact icon={CirclePause}>{t('tracking.standing', { duration })}</Fact>;
}
