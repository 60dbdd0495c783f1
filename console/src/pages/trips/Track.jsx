import { SILENT_AFTER_MS } from '@freight/domain/tracking/sampling';
import useSWR from 'swr';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { placeInWords } from './placeInWords';
import { PositionAge } from './PositionAge';
import { texts } from './texts';
import { TrackMap } from './TrackMap';

const endsInPoorFixes = ({ latest, lastFixAt }) =>
  lastFixAt && (!latest || Date.parse(lastFixAt) - Date.parse(latest.seenAt) > SILENT_AFTER_MS);

export function Track({ service, row }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const query = useSWR(`/services/${service.id}/track`);
  const lengthOf = ({ from, to }) => format.duration((Date.parse(to) - Date.parse(from)) / 60_000);
  return (
    <Card title={t('track.title')}>
      <Loadable query={query}>
        {(track) => (
          <>
            <TrackMap offer={service.offer} road={service.road} track={track} />
            <div className="spread">
              <span>
                <strong>{format.distance(track.distanceKm)}</strong> {t('track.driven')}
                {track.latest &&
                  ` · ${t('track.lastAt', { point: placeInWords(track.latest, format) })}`}
              </span>
              <PositionAge row={row} />
            </div>
            {track.isDoubtful && <Notice tone="warning">{t('track.doubtful')}</Notice>}
            {endsInPoorFixes(track) && (
              <Notice tone="warning">
                {t('track.vague', { time: format.dateTime(track.lastFixAt) })}
              </Notice>
            )}
            {track.stops.length > 0 && (
              <ol aria-label={t('track.stops')}>
                {track.stops.map(({ from, to, ...point }, index) => (
                  <li key={from}>
                    {t('track.stop', { number: index + 1 })}: {lengthOf({ from, to })}
                    <span className="muted">
                      {' '}
                      · {format.window(from, to)} · {placeInWords(point, format)}
                    </span>
                  </li>
                ))}
              </ol>
            )}
            {track.gaps.length > 0 && (
              <ol aria-label={t('track.gaps')}>
                {track.gaps.map((gap) => (
                  <li key={gap.from}>
                    {t('track.gap', { duration: lengthOf(gap) })}
                    <span className="muted">
                      {' '}
                      · {format.window(gap.from, gap.to)} · {t('track.gapDrawn')}
                    </span>
                  </li>
                ))}
              </ol>
            )}
          </>
        )}
      </Loadable>
    </Card>
  );
}
