import { withQuery } from '../../hooks/usePagedList';
import { loadName } from '../offers/routeOf';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const aboutLoad = (load, format) =>
  joined(load.shipperName, load.customerReference, format.day(load.pickupFrom));

const DESCRIBERS = {
  people: ({ id, fullName, phone }, format) => ({
    href: `/people/${id}`,
    title: fullName,
    detail: phone && format.phone(phone),
  }),
  services: ({ id, status, plate, driverName, load }, format) => ({
    href: `/trips/${id}`,
    title: joined(plate, loadName(load, format)),
    detail: joined(driverName, aboutLoad(load, format)),
    status,
  }),
  offers: ({ id, status, load }, format) => ({
    href: `/offers/${id}`,
    title: loadName(load, format),
    detail: aboutLoad(load, format),
    status,
  }),
  fleet: ({ plate, status, ownerId, ownerName }) => ({
    href: `/people/${ownerId}`,
    title: plate,
    detail: ownerName,
    status,
  }),
};

/** The server's findings as `[{label, options}]`. An option is `{id, href, title, detail?, status?}`. */
export function groupsOf(findings, search, { t, format }) {
  return Object.entries(DESCRIBERS).flatMap(([name, describe]) => {
    const { items, hasMore } = findings[name];
    if (items.length === 0) return [];
    const group = t(`groups.${name}`);
    const options = items.map((item) => ({ id: `${name}-${item.id}`, ...describe(item, format) }));
    if (!hasMore) return { label: group, options };
    if (name !== 'services') return { label: t('firstOnly', { group }), options };
    const href = withQuery('/trips', { section: 'all', search });
    return { label: group, options: [...options, { id: name, href, title: t('allServices') }] };
  });
}
