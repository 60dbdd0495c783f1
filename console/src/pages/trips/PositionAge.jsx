import { isActive, isRunning } from '@freight/domain/tripFlow';
import { Chip } from '../../components/Chip';
import { formatDuration } from '../../format';

/** How fresh the position of an active service is. */
export function PositionAge({ row: { status, isSilent, positionAgeSeconds } }) {
  if (!isActive(status)) return null;
  if (!isRunning(status)) return <span className="muted">Not started</span>;
  const age = positionAgeSeconds !== null && formatDuration(positionAgeSeconds * 1000);
  if (isSilent) return <Chip tone="error">{age ? `Silent ${age}` : 'Silent, never seen'}</Chip>;
  return <span className="muted nowrap">{age ? `Seen ${age} ago` : 'No position yet'}</span>;
}
