import { townLabel } from '@freight/domain/atlas/towns';

export const routeOf = (offer) =>
  `${townLabel(offer.originCity, offer.originDepartment)} → ${townLabel(offer.destCity, offer.destDepartment)}`;

export const loadName = (offer, format) =>
  [routeOf(offer), format.load(offer)].filter(Boolean).join(' · ');
