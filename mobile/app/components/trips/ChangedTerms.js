import { describeChange } from '@freight/domain/terms/describe';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatDateTime } from '../../content/format';
import { space, Text, tones } from '../../design-system';
import { Button, Card, CardHeading, Divider } from '../base';

function Change({ trip, change }) {
  const { cause = 'edit', occurredAt } = change;
  return (
    <View style={styles.change}>
      <Divider style={styles.rule} />
      <Text variant="caption" color="secondaryText">
        {cause !== 'edit' && `${t(`labels.changeCause.${cause}`)} · `}
        {formatDateTime(occurredAt)}
      </Text>
      {describeChange(trip, change, currentFormat()).map((line) => (
        <Text key={line} weight="medium">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Every change that the driver has not acknowledged, before and after. An owner only reads them. */
export function ChangedTerms({ trip, changes, isDriver, busy, onAcknowledge, onAsk }) {
  const look = { compact: true, variant: 'secondary', style: styles.button };
  return (
    <Card testID="changed-terms" aria-live="polite" style={styles.card}>
      <CardHeading
        icon={PencilLine}
        tone="warning"
        title={t('offers.termsChanged')}
        subtitle={t(isDriver ? 'settling.changes.help' : 'settling.changes.unseen')}
      />
      {changes.map((change) => (
        <Change key={change.id} trip={trip} change={change} />
      ))}
      {isDriver && (
        <View style={styles.buttons}>
          <Button
            {...look}
            icon={Check}
            title={t('settling.changes.acknowledge')}
            disabled={busy}
            onPress={onAcknowledge}
          />
          <Button {...look} title={t('settling.changes.ask')} onPress={onAsk} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.warning.text },
  change: { gap: 2 },
  rule: { marginBottom: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
