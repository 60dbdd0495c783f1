import { FIELDS_IN_ORDER } from '@freight/domain/sheets/columns';
import { describeTerms, spellTerm } from '@freight/domain/terms/describe';
import { Pencil } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip, StatusChip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { CellField } from './CellField';
import { texts } from './texts';

const TONES = { ready: 'success', doubtful: 'warning', held: 'warning', invalid: 'error' };

const IN_COLUMNS = [
  ...['originCity', 'destCity', 'distanceKm', 'cargoType', 'weightKg', 'requiredBodyType'],
  ...['pickupFrom', 'pickupTo', 'deliveryBy', 'shipperName', 'payAmount'],
];

export const standingOf = ({ state, warnings }) => (warnings ? 'doubtful' : state);

function Cells({ row: { line, offer, cells, errors, warnings }, job, isOpen }) {
  const { format } = useConsole();
  const { columns, missing } = job.preview;
  const corrected = job.choices.corrections[line] ?? {};
  // What every row lacks is asked for once, above the table.
  const isAtFault = (name) =>
    (errors?.[name] || warnings?.[name]) && (cells[name] || !missing.includes(name));
  const isSaid = ({ name, defaultIn }) => name in cells || missing.includes(name) || defaultIn;
  const shown = FIELDS_IN_ORDER.filter(
    (field) => isAtFault(field.name) || field.name in corrected || (isOpen && isSaid(field)),
  );
  const headerOf = (name) =>
    columns.flatMap(({ field, header }) => (field === name ? header : [])).join(' + ');

  return (
    <div className="fields cells">
      {shown.map(({ name, ...field }) => (
        <CellField
          key={name}
          name={name}
          label={headerOf(name)}
          text={corrected[name] ?? cells[name]}
          problem={errors?.[name]}
          hint={warnings?.[name] ?? (offer && spellTerm(field, offer, format))}
          onChange={(text) => job.correct(line, name, text)}
        />
      ))}
    </div>
  );
}

function OtherTerms({ row: { offer, cells } }) {
  const { format } = useConsole();
  const said = describeTerms(offer, format, { except: IN_COLUMNS }).filter(
    ({ name }) => cells[name],
  );
  return (
    <p className="muted small">{said.map(({ label, text }) => `${label}: ${text}`).join(' · ')}</p>
  );
}

function Tick({ row: { line, state }, job }) {
  const t = useTexts(texts);
  const { skipped, confirmed } = job.choices;
  const isFixed = state === 'invalid' || state === 'unchanged';
  const isWanted = state === 'held' ? confirmed.includes(line) : !skipped.includes(line);

  function onChange({ target: { checked } }) {
    if (state === 'held' || confirmed.includes(line)) job.list('confirmed', line, checked);
    else job.list('skipped', line, !checked);
  }
  return (
    <label className="choice">
      <input
        type="checkbox"
        aria-label={t('rows.publishLine', { line })}
        checked={isWanted && !isFixed}
        disabled={isFixed}
        onChange={onChange}
      />
      {line}
    </label>
  );
}

/** One line of the sheet: its offer in `columns`, and under it the cells that need a look. */
export function Row({ row, columns, job }) {
  const t = useTexts(texts);
  const [isOpen, setOpen] = useState(false);
  const { line, state, offer, cells, errors, warnings, earlier } = row;
  const standing = standingOf(row);
  const isPublished = state === 'unchanged';
  const doubt = errors?.row ?? warnings?.row;

  return (
    <tbody aria-label={t('rows.lineNumber', { line })}>
      <tr>
        <td>
          <Tick row={row} job={job} />
        </td>
        {offer ? (
          columns.map(({ title, cell, alignsRight }) => (
            <td key={title} className={alignsRight ? 'right' : undefined}>
              {cell(offer)}
            </td>
          ))
        ) : (
          <td colSpan={columns.length} className="muted one-line">
            {Object.values(cells).filter(Boolean).join(' · ')}
          </td>
        )}
        <td>
          <div className="spread">
            <div className="chips">
              <Chip tone={TONES[standing] ?? 'neutral'}>{t(`states.${standing}`)}</Chip>
              {isPublished && offer.status !== 'open' && <StatusChip status={offer.status} />}
            </div>
            {!isPublished && (
              <Button
                kind="quiet"
                icon={Pencil}
                aria-label={t('rows.editLine', { line })}
                aria-expanded={isOpen}
                onClick={() => setOpen(!isOpen)}
              />
            )}
          </div>
        </td>
      </tr>
      {!isPublished && (
        <tr className="mending">
          <td />
          <td colSpan={columns.length + 1}>
            <div className="stack">
              {offer && !isOpen && <OtherTerms row={row} />}
              {job.preview.missing.some((name) => !cells[name]) && (
                <p className="small">{t('rows.lacksColumns')}</p>
              )}
              {doubt && <Notice tone="warning">{doubt}</Notice>}
              <Cells row={row} job={job} isOpen={isOpen} />
              {(state === 'held' || earlier) && (
                <p className="small">
                  {state === 'held' && t('rows.held')}{' '}
                  {earlier && (
                    <Link href={`/offers/${earlier.id}`}>{t('rows.openEarlier', earlier)}</Link>
                  )}
                </p>
              )}
            </div>
          </td>
        </tr>
      )}
    </tbody>
  );
}
