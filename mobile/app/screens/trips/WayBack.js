import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Section } from '../../components/base';
import { OfferCard } from '../../components/offers/OfferCard';
import { t } from '../../content';
import { Text } from '../../design-system';
import { noting } from '../../device/errorLog';
import { useCommands, useOnline } from '../../hooks/useCore';
import { selectWayBack } from '../../services/features/offers/slice';

/** Open loads near the trip's destination. Until they have loaded, there is no such section. */
export function WayBack({ trip }) {
  const navigation = useNavigation();
  const { loadWayBack } = useCommands().offers;
  const online = useOnline();
  const offers = useSelector((state) => selectWayBack(state, trip.id));
  useFocusEffect(
    useCallback(() => {
      if (online) loadWayBack(trip.id).catch(noting('offers/wayBack'));
    }, [loadWayBack, online, trip.id]),
  );
  if (!offers) return null;

  return (
    <Section title={t('trips.wayBack')}>
      <Text variant="caption" color="secondaryText">
        {t(offers.length > 0 ? 'trips.wayBackHelp' : 'trips.wayBackNone', {
          town: trip.offer.destCity,
        })}
      </Text>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          onOpen={(offerId) => navigation.push('OfferDetail', { offerId })}
        />
      ))}
    </Section>
  );
}
