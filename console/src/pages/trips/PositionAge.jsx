import { isActive, isRunning } from '@freight/domain/tripFlow';
import { Chip } from '../../components/Chip';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** How fresh the position of an active service is. */
export function PositionAge({ row: { status, isSilent, positionAgeSeconds } }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  if (!isActive(status)) return null;
  if (!isRunning(status)) return <span className="muted">{t('position.notStarted')}</span>;
  const isUnseen = positionAgeSeconds === null;
  const minutes = Math.floor(positionAgeSeconds / 60);
  return isSilent ? (
    <Chip tone="error">
      {isUnseen
        ? t('position.neverSeen')
        : t('position.silent', { duration: format.duration(minutes) })}
    </Chip>
  ) : (
    <span className="muted">
      {isUnseen ? t('position.noneYet') : t('position.seen', { age: format.ago(minutes) })}
    </span>
  );
}
