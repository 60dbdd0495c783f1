import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { t } from '../../content';
import { formatDuration } from '../../content/format';
import { Fact } from '../base';

/** Says what the map's dotted stretches are. */
export function Gaps({ gaps }) {
  if (gaps.length === 0) return null;
  const minutes = gaps.reduce((sum, { from, to }) => sum + (to - from) / 60_000, 0);
  const text = t('tracking.gaps', { count: gaps.length, duration: formatDuration(minutes) });
  return <Fact icon={Ellipsis}>{text}</Fact>;
}
