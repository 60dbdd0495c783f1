import { needsTrailer } from '@freight/domain/eligibility';
import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { set, useWatch } from 'react-hook-form';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { Fold } from './folds/Fold';
import { SiteFields } from './folds/SiteFields';
import { RoadFinding } from './RoadFinding';
import { ROUTE_TERMS, RouteFields } from './RouteFields';
import { TermField } from './TermField';
import { texts } from './texts';

// The currency stands in the label of each amount.
const PLACED = [...ROUTE_TERMS, 'currency'];

/** An offer's terms as the form's text. With no offer, the form has only the defaults. */
export function formValuesOf(offer, region) {
  const values = {};
  for (const { name, valueIn, defaultIn, toText = String } of TERM_FIELDS) {
    const value = offer ? valueIn(offer) : defaultIn?.(region);
    set(values, name, value == null ? '' : toText(value, region));
  }
  // An empty box is what lets the distance follow the road.
  return offer?.isDistanceApproximate ? { ...values, distanceKm: '' } : values;
}

function GroupFields({ group }) {
  const [bodyType, trailerType] = useWatch({ name: ['requiredBodyType', 'requiredTrailerType'] });
  const hidden =
    needsTrailer(bodyType) || trailerType ? PLACED : [...PLACED, 'requiredTrailerType'];
  const terms = TERM_FIELDS.filter((term) => term.group === group && !hidden.includes(term.name));
  return (
    <div className={`fields ${group}`}>
      {terms.map((term) => (
        <TermField key={term.name} term={term} />
      ))}
    </div>
  );
}

const FoldedGroup = ({ group }) => (
  <Fold group={group}>
    <GroupFields group={group} />
  </Fold>
);

function TermGroup({ group, children, after }) {
  const t = useTexts(texts);
  return (
    <Card title={t(`groups.${group}`)}>
      {children}
      <GroupFields group={group} />
      {after}
    </Card>
  );
}

/** `children` are further fields about the cargo. */
export function OfferFields({ children }) {
  const t = useTexts(texts);
  const { region } = useConsole();
  return (
    <>
      <div className="columns">
        <div className="stack">
          <TermGroup group="route">
            <RouteFields />
          </TermGroup>
          <TermGroup group="times" after={<RoadFinding name="deliveryBy" />}>
            <p className="muted small">{t('timeZone', { zone: region.timeZone })}</p>
          </TermGroup>
          <TermGroup group="shipper" after={<FoldedGroup group="references" />} />
        </div>
        <div className="stack">
          <TermGroup group="cargo" after={children} />
          <TermGroup group="pay" after={<FoldedGroup group="payment" />} />
        </div>
      </div>
      <SiteFields />
    </>
  );
}
