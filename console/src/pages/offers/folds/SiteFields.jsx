import { messageFor } from '@freight/domain/messages/index';
import { isSameArea, siteDoubts, STOPS } from '@freight/domain/stops';
import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { readDegrees, readPoint } from '@freight/domain/typed';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Card } from '../../../components/Page';
import { useConsole } from '../../../hooks/useConsole';
import { useTexts } from '../../../hooks/useTexts';
import '../../../styles/sites.css';
import { TermField } from '../TermField';
import { Fold } from './Fold';
import { texts } from './texts';
import { useEarlierSites } from './useEarlierSites';

const nameOf = ({ name, address }) => [name, address].filter(Boolean).join(' · ');

function pointOf(...typed) {
  const [lat, lng] = typed.map(readDegrees);
  return lat === null || lng === null ? null : { lat, lng };
}

function EarlierSites({ kind, sites, onPick }) {
  const t = useTexts(texts);
  // Kept, so that the arrow keys can move on from a choice.
  const [chosen, setChosen] = useState(null);
  if (sites.length === 0) return null;
  function handleChange({ target }) {
    setChosen(sites[target.value]);
    if (sites[target.value]) onPick(sites[target.value]);
  }
  return (
    <select aria-label={t(`earlier.${kind}`)} value={sites.indexOf(chosen)} onChange={handleChange}>
      <option value={-1}>{t(`earlier.${kind}`)}</option>
      {sites.map(({ site, city }, index) => (
        <option key={index} value={index}>
          {nameOf(site)} · {city}
        </option>
      ))}
    </select>
  );
}

function Site({ kind, earlier }) {
  const t = useTexts(texts);
  const { language } = useConsole().format;
  const { setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const values = useWatch();
  const { end, site: group } = STOPS[kind];
  const parts = TERM_FIELDS.filter((term) => term.group === group);
  const site = values[group];
  const town = pointOf(values[`${end}Lat`], values[`${end}Lng`]);

  const isFilled = Object.values(site).some(Boolean);
  const [enteredFor, setEnteredFor] = useState(null);
  if (!isFilled && enteredFor) setEnteredFor(null);
  if (isFilled && town && !enteredFor) setEnteredFor({ ...town, city: values[`${end}City`] });
  const hasTownMoved =
    town && enteredFor && enteredFor.city !== values[`${end}City`] && !isSameArea(enteredFor, town);
  const isTownTyped = town && (!enteredFor?.gaveTown || hasTownMoved);

  const fill = (name, value) =>
    setValue(name, String(value ?? ''), { shouldDirty: true, shouldValidate: isSubmitted });

  function fillSite(source) {
    for (const { name, valueIn, toText = String } of parts) {
      const value = valueIn({ [group]: source });
      fill(name, value === null ? '' : toText(value));
    }
  }

  function pick({ site, city, department, lat, lng }) {
    fillSite(site);
    setEnteredFor({ lat, lng, city, gaveTown: !isTownTyped });
    if (isTownTyped) return;
    const place = { City: city, Department: department, Lat: lat, Lng: lng };
    for (const [part, value] of Object.entries(place)) fill(end + part, value);
  }

  function pastePoint(event) {
    const isOfPoint = /\.(lat|lng)$/.test(event.target.name);
    const point = isOfPoint && readPoint(event.clipboardData.getData('text'));
    if (!point) return;
    event.preventDefault();
    for (const [part, degrees] of Object.entries(point)) fill(`${group}.${part}`, degrees);
  }

  const located = {
    [`${end}City`]: values[`${end}City`],
    [`${end}Lat`]: town?.lat,
    [`${end}Lng`]: town?.lng,
  };
  const [doubt] = Object.values(siteDoubts({ ...located, [group]: pointOf(site.lat, site.lng) }));

  return (
    <div className="stack">
      <Fold group={group} summary={nameOf(site)}>
        <div className="fields" onPaste={pastePoint}>
          {parts.map((term) => (
            <TermField
              key={term.name}
              term={term}
              hint={term.name.endsWith('.lat') && t('pastePoint')}
            />
          ))}
        </div>
      </Fold>
      <EarlierSites
        kind={kind}
        sites={earlier.filter((used) => !isTownTyped || isSameArea(used, town))}
        onPick={pick}
      />
      {hasTownMoved && (
        <Notice
          tone="warning"
          action={<Button onClick={() => fillSite(null)}>{t('clear')}</Button>}
        >
          {t('townMoved', { town: enteredFor.city })}
        </Notice>
      )}
      {doubt && !hasTownMoved && (
        <Notice tone="warning">{messageFor(doubt.code, language, doubt)}.</Notice>
      )}
    </div>
  );
}

export function SiteFields() {
  const t = useTexts(texts);
  const earlier = useEarlierSites();
  return (
    <Card title={t('sites')}>
      <div className="halves sites">
        {Object.keys(STOPS).map((kind) => (
          <Site key={kind} kind={kind} earlier={earlier} />
        ))}
      </div>
    </Card>
  );
}
