import { Dialog } from '../../components/Dialog';
import { Facts } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

export function LineDialog({ line, onClose }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const trace = [line.source, line.summary, line.stack].filter(Boolean).join('\n');
  return (
    <Dialog title={t(`kinds.${line.kind}`)} onClose={onClose}>
      <div className="stack">
        <p>{t(`meanings.${line.kind}`)}</p>
        <Facts
          facts={{
            [t('phone')]: [line.model, line.system].filter(Boolean).join(' · '),
            [t('version')]: line.appVersion,
            [t('first')]: format.dateTime(line.firstAt),
            [t('last')]: line.count > 1 && format.dateTime(line.lastAt),
          }}
        />
        <h3>{t('forDevelopers')}</h3>
        <pre className="trace">{trace}</pre>
      </div>
    </Dialog>
  );
}
