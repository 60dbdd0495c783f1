import { LIMITS } from '@freight/domain/limits';
import { FileSpreadsheet } from 'lucide-react';
import { useId, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

// A browser will not send a file again once it has changed on the disk.
const copyOf = async (file) =>
  file.size > LIMITS.uploadBytes ? file : new File([await file.arrayBuffer()], file.name);

function DropZone({ onFile }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const picker = useRef(null);
  const [isOver, setOver] = useState(false);
  const take = useAction(async ([file, ...others]) => {
    if (others.length > 0) throw new Error(t('source.oneAtATime'));
    if (file) onFile(await copyOf(file));
  });

  const onDrag = (event) => {
    event.preventDefault();
    setOver(event.type === 'dragover');
    if (event.type === 'drop') take.run(event.dataTransfer.files);
  };
  const limits = { rows: format.number(LIMITS.sheetRows), megabytes: LIMITS.uploadBytes / 2 ** 20 };
  return (
    <div
      className="card empty drop-zone"
      data-over={isOver}
      onDragOver={onDrag}
      onDragLeave={onDrag}
      onDrop={onDrag}
    >
      <FileSpreadsheet size={48} strokeWidth={1.5} />
      <h2>{t('source.drop')}</h2>
      <p className="muted">{t('source.limits', limits)}</p>
      <Button kind="main" onClick={() => picker.current.click()}>
        {t('source.choose')}
      </Button>
      <input
        ref={picker}
        hidden
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        onChange={({ target }) => {
          take.run([...target.files]);
          // So that the same file can be chosen again once it is mended.
          target.value = '';
        }}
      />
      {take.problem && <Notice tone="error">{take.problem}</Notice>}
    </div>
  );
}

function PasteBox({ onFile }) {
  const t = useTexts(texts);
  const id = useId();
  const [text, setText] = useState('');
  return (
    <div className="card stack">
      <div className="field">
        <label htmlFor={id}>{t('source.paste')}</label>
        <textarea
          id={id}
          rows={5}
          wrap="off"
          spellCheck={false}
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </div>
      <div className="row end">
        <Button
          disabled={!text.trim()}
          onClick={() => onFile(new File([text], t('source.pasted')))}
        >
          {t('source.preview')}
        </Button>
      </div>
    </div>
  );
}

export const Source = ({ onFile }) => (
  <>
    <DropZone onFile={onFile} />
    <PasteBox onFile={onFile} />
  </>
);
