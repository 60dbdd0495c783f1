import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatTime } from '../../content/format';
import { colors, Icon, space, Text } from '../../design-system';
import { Button } from '../base';
import { ServiceChip } from './ServiceChip';

export const PHOTO_SIZE = 232;

const STATE_ICONS = { queued: Clock, sent: Check, read: CheckCheck, failed: CircleAlert };

function Stamp({ sentAt, state, color }) {
  return (
    <View style={styles.stamp}>
      <Text variant="tiny" color={color}>
        {formatTime(sentAt)}
      </Text>
      {state && (
        <View accessible role="img" aria-label={t(`chat.states.${state}`)}>
          <Icon icon={STATE_ICONS[state]} size={14} color={color} />
        </View>
      )}
    </View>
  );
}

/** One message. `photo` is its picture's element; the buttons appear when their callbacks are given. */
export function Bubble({
  message,
  isRead,
  isLastRead,
  showsSender,
  showsService,
  photo,
  onRetry,
  onDelete,
  onSendText,
}) {
  const { fromAgent, text, refusal, stuck } = message;
  const ownState = isRead ? 'read' : message.state;
  return (
    <View testID="message" style={[styles.row, fromAgent ? styles.left : styles.right]}>
      <View style={[styles.bubble, fromAgent ? styles.theirs : styles.own, photo && styles.tight]}>
        {showsSender && (
          <Text variant="label" weight="semibold" color="link" style={photo && styles.inset}>
            {message.senderName ?? t('chat.title')}
          </Text>
        )}
        {showsService && <ServiceChip route={message.service} />}
        {photo}
        <View style={photo && styles.inset}>
          {Boolean(text) && (
            <Text selectable color={fromAgent ? 'text' : 'onStrong'}>
              {text}
            </Text>
          )}
          <Stamp
            sentAt={message.sentAt}
            state={fromAgent ? null : ownState}
            color={fromAgent ? 'secondaryText' : 'cardBorder'}
          />
        </View>
      </View>
      {isLastRead && (
        <Text aria-hidden variant="tiny" color="secondaryText">
          {t('chat.states.read')}
        </Text>
      )}
      {(refusal || stuck) && (
        <Text role="alert" variant="caption" color="errorText" align="right">
          {t('chat.states.failed')}: {refusal?.message ?? t('problems.stuck.reason')}
        </Text>
      )}
      {(onDelete || onRetry) && (
        <View style={styles.actions}>
          {onDelete && <Button variant="link" title={t('chat.delete')} onPress={onDelete} />}
          {onSendText && <Button variant="link" title={t('chat.sendText')} onPress={onSendText} />}
          {onRetry && <Button variant="link" title={t('common.retry')} onPress={onRetry} />}
        </View>
      )}
    </View>
  );
}

const TAIL = 6;

const styles = StyleSheet.create({
  row: { gap: 2, maxWidth: '82%', marginTop: space.xs },
  left: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  right: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
  },
  own: { borderBottomRightRadius: TAIL, backgroundColor: colors.ownBubble },
  theirs: {
    borderBottomLeftRadius: TAIL,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tonal,
  },
  tight: { boxSizing: 'content-box', width: PHOTO_SIZE, paddingHorizontal: 6, paddingVertical: 6 },
  inset: { paddingHorizontal: space.xs },
  stamp: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
