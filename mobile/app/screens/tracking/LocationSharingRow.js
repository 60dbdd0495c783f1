import { useFocusEffect } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { MenuRow } from '../../components/base';
import { inform } from '../../components/feedback';
import { t } from '../../content';
import { device } from '../../device';
import { noting } from '../../device/errorLog';
import { links } from '../../device/links';
import { useCommands } from '../../hooks/useCore';
import { adviceFor, useOwnTracking } from '../../hooks/useTracking';
import {
  selectAccess,
  selectTripTrackedElsewhere,
} from '../../services/features/tracking/selectors';

export function LocationSharingRow() {
  const { tracking } = useCommands();
  const access = useSelector(selectAccess);
  const elsewhere = useSelector(selectTripTrackedElsewhere);
  const { own, trouble } = useOwnTracking();

  useFocusEffect(
    useCallback(() => {
      const check = () => tracking.checkAccess().catch(noting('tracking/access'));
      check();
      return device.appState.subscribe((isActive) => isActive && check());
    }, [tracking]),
  );

  const problem = own ? trouble : access !== 'granted' && access;
  const status = problem ? `trouble.${problem}` : own ? 'active' : 'ready';
  const title = t('tracking.sharing');
  const open = () =>
    links.canOpenSettings
      ? links.openSettings()
      : inform({ icon: MapPin, title, message: adviceFor('denied') });

  return (
    <MenuRow
      icon={MapPin}
      title={title}
      subtitle={elsewhere ? t('phones.elsewhere') : access && t(`tracking.${status}`)}
      onPress={open}
    />
  );
}
