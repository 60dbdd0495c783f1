import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useSelector } from 'react-redux';
import { MenuRow, RowsCard } from '../../components/base';
import { t } from '../../content';
import { selectStandings } from '../../services/features/whereabouts/selectors';

export function TrucksLink() {
  const navigation = useNavigation();
  const counts = useSelector(selectStandings).filter(({ standing }) => standing !== 'unavailable');
  if (counts.length === 0) return null;
  return (
    <RowsCard>
      <MenuRow
        icon={MapPin}
        title={t('trucks.title')}
        subtitle={counts
          .map(({ standing, count }) => t(`trucks.count.${standing}`, { count }))
          .join(' · ')}
        onPress={() => navigation.navigate('Trucks')}
      />
    </RowsCard>
  );
}
