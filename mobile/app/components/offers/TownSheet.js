import { LIMITS } from '@freight/domain/limits';
import { readLine } from '@freight/domain/typed';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { sizes } from '../../design-system';
import { MenuRow, TextField } from '../base';
import { Sheet } from '../feedback';
import { useAtlas } from '../maps/useAtlas';

const SUGGESTIONS = 6;

const asFilter = ({ name, department, needsDepartment }) =>
  needsDepartment ? { name, department } : { name };

function TownSearch({ onChoose }) {
  const atlas = useAtlas();
  const [text, setText] = useState('');
  const typed = readLine(text);
  const towns =
    (typed ? atlas?.findTowns(typed, SUGGESTIONS) : atlas?.TOWNS.slice(0, SUGGESTIONS)) ?? [];
  const asTyped = typed ? { name: typed, isUnlisted: true } : null;
  return (
    <>
      <TextField
        label={t('offers.town')}
        icon={Search}
        placeholder={t('offers.townPlaceholder')}
        value={text}
        maxLength={LIMITS.lineCharacters}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
        onSubmitEditing={() => onChoose(typed && towns[0] ? asFilter(towns[0]) : asTyped)}
      />
      <View style={styles.towns}>
        {!typed && (
          <MenuRow icon={Globe} title={t('offers.anywhere')} onPress={() => onChoose(null)} />
        )}
        {towns.map((town) => (
          <MenuRow
            key={`${town.lat} ${town.lng}`}
            icon={MapPin}
            title={town.name}
            subtitle={town.department}
            onPress={() => onChoose(asFilter(town))}
          />
        ))}
        {asTyped && (
          <MenuRow
            icon={Search}
            title={t('offers.searchTyped', { text: typed })}
            onPress={() => onChoose(asTyped)}
          />
        )}
      </View>
    </>
  );
}

/** `onChoose` gets `{name, department?}`, or null for anywhere. */
export function TownSheet({ onChoose, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <TownSearch onChoose={onChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The field stays put while the suggestions under it come and go.
  towns: { minHeight: (SUGGESTIONS + 1) * (sizes.target + 18) },
});
