import { FIELDS_IN_ORDER } from '@freight/domain/sheets/columns';
import { headerOf } from '@freight/domain/sheets/headers';
import { useId } from 'react';
import useSWR from 'swr';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { CellField } from './CellField';
import { texts } from './texts';

const LEFT_OUT = 'none';

function Match({ column: { key, header, sample, field, isMatched }, job }) {
  const t = useTexts(texts);
  const { format, region } = useConsole();
  const id = useId();
  const { [key]: chosen = isMatched ? field : '' } = job.choices.matches;
  return (
    <div className="field">
      <label htmlFor={id} className="one-line">
        {header || t('columns.unnamed')}
      </label>
      <select
        id={id}
        value={chosen ?? LEFT_OUT}
        aria-describedby={`${id}-note`}
        onChange={({ target }) =>
          job.set('matches', key, target.value === LEFT_OUT ? null : target.value)
        }
      >
        <option value="" disabled>
          {t('columns.choose')}
        </option>
        <option value={LEFT_OUT}>{t('columns.leaveOut')}</option>
        {FIELDS_IN_ORDER.map((each) => (
          <option key={each.name} value={each.name}>
            {headerOf(each, format.language, region)}
          </option>
        ))}
      </select>
      <span id={`${id}-note`} className="small muted one-line">
        {sample}
      </span>
    </div>
  );
}

const Matches = ({ columns, job }) => (
  <div className="fields cells">
    {columns.map((column) => (
      <Match key={column.key} column={column} job={job} />
    ))}
  </div>
);

function Common({ names, job, ...props }) {
  const common = { ...job.preview.common, ...job.choices.common };
  const { errors } = job.preview.rows.find(({ state }) => state === 'invalid') ?? {};
  return (
    <div className="fields cells">
      {names.map((name) => (
        <CellField
          key={name}
          name={name}
          text={common[name]}
          problem={common[name] ? errors?.[name] : undefined}
          onChange={(text) => job.set('common', name, text)}
          {...props}
        />
      ))}
    </div>
  );
}

// Asked first, since a known shipper answers the rest.
function Shipper({ job }) {
  const t = useTexts(texts);
  const known = useSWR('/ops/offers/import/shippers').data?.items.map(({ name }) => name);
  return (
    <Common names={['shipperName']} job={job} suggestions={known} hint={t('columns.shipperHelp')} />
  );
}

/** What each column means, and what the sheet does not say. */
export function Columns({ job }) {
  const t = useTexts(texts);
  const { columns, missing, rememberedFor, unchanged } = job.preview;
  const isAsked = ({ key, isMatched }) => !isMatched || key in job.choices.matches;
  const [asked, known] = [columns.filter(isAsked), columns.filter((each) => !isAsked(each))];
  const unsaid = missing.filter((name) => name !== 'shipperName');
  return (
    <Card title={t('columns.title')}>
      {unchanged > 0 && <p className="muted">{t('columns.settled')}</p>}
      <fieldset className="stack" disabled={unchanged > 0}>
        {missing.includes('shipperName') && <Shipper job={job} />}
        {asked.length > 0 && <p>{t('columns.unknown')}</p>}
        <Matches columns={asked} job={job} />
        {unsaid.length > 0 && <p>{t('columns.missing')}</p>}
        <Common names={unsaid} job={job} />
        {known.length > 0 && (
          <details className="fold">
            <summary>
              {t('columns.known', { count: known.length })}
              {rememberedFor && (
                <span className="muted small">
                  {t('columns.remembered', { name: rememberedFor })}
                </span>
              )}
            </summary>
            <Matches columns={known} job={job} />
          </details>
        )}
      </fieldset>
    </Card>
  );
}
