import { regionDateTime } from '@freight/domain/region';
import { readAmount } from '@freight/domain/typed';
import { BODY_TYPES, SHIPPER_TYPES } from '@freight/domain/vocabulary';
import { useWatch } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Form';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { RouteFields } from './RouteFields';

const TIME_FIELDS = {
  pickupFrom: 'Pickup from',
  pickupTo: 'Pickup until',
  deliveryBy: 'Deliver by',
};

/** An offer's terms as the form's text. With no offer, the form is blank. */
export function formValuesOf(offer, { shape }, region) {
  const textOf = (name, value) => {
    if (value == null) return '';
    if (name in TIME_FIELDS) return regionDateTime(value, region);
    // Three decimals would be read back as thousands.
    return String(name === 'distanceKm' ? Number(value.toFixed(2)) : value);
  };
  const terms = Object.keys(shape).filter((name) => name !== 'id');
  return {
    ...Object.fromEntries(terms.map((name) => [name, textOf(name, offer?.[name])])),
    currency: offer?.currency ?? region.currency,
  };
}

// The amount is read back in groups, where a zero too many or too few is easy to see.
function PayField({ currency }) {
  const { region, format } = useConsole();
  const amount = readAmount(useWatch({ name: 'payAmount' }), region);
  return (
    <TextField
      name="payAmount"
      label={`Pay (${currency})`}
      inputMode="decimal"
      hint={amount && format.money(amount, currency)}
    />
  );
}

export function OfferFields({ currency }) {
  const { region } = useConsole();
  return (
    <div className="columns">
      <div className="stack">
        <Card title="Route">
          <RouteFields />
        </Card>
        <Card title="Times">
          <p className="muted small">
            All times are {region.timeZone} time, wherever this computer is.
          </p>
          <div className="fields times">
            {Object.entries(TIME_FIELDS).map(([name, label]) => (
              <TextField key={name} name={name} label={label} type="datetime-local" />
            ))}
          </div>
        </Card>
      </div>
      <div className="stack">
        <Card title="Cargo and pay">
          <div className="fields">
            <TextField name="cargoType" label="Cargo type" />
            <TextField name="weightKg" label="Weight (kg)" inputMode="numeric" />
            <SelectField name="requiredBodyType" label="Body type" options={BODY_TYPES} />
            <PayField currency={currency} />
          </div>
          <TextField name="cargoDescription" label="Cargo description" rows={2} />
        </Card>
        <Card title="Shipper">
          <TextField name="shipperName" label="Shipper name" />
          <div className="fields">
            <SelectField name="shipperType" label="Shipper type" options={SHIPPER_TYPES} />
            <TextField name="shipperPhone" label="Shipper phone" type="tel" />
          </div>
        </Card>
      </div>
    </div>
  );
}
