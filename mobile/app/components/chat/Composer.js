import { countCharacters, messageText } from '@freight/domain/chat';
import { LIMITS } from '@freight/domain/limits';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../content';
import {
  BarText,
  colors,
  isTextLarge,
  MAX_TEXT_SCALE,
  radius,
  sizes,
  space,
  Text,
  typography,
} from '../../design-system';
import { IconButton, Pill } from '../base';
import { ServiceChip } from './ServiceChip';

const PHRASES = ['breakdown', 'delay', 'roadClosed', 'cancel'];

const Strip = (props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.strip}
    {...props}
  />
);

// A phrase fills the field rather than sending, since a cab shakes and nothing can be unsent.
function QuickPhrases({ first, onPick }) {
  const names = [...new Set([first, ...PHRASES])].filter((name) => PHRASES.includes(name));
  return (
    <Strip role="group" aria-label={t('chat.quickPhrases')}>
      {names.map((name) => (
        <Pill
          key={name}
          title={t(`chat.phraseNames.${name}`)}
          onPress={() => onPick(t(`chat.phrases.${name}`))}
        />
      ))}
    </Strip>
  );
}

// An unseen copy of the text gives the field its height, as a browser's does not grow by itself.
function GrowingField({ text, onChangeText }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden style={[styles.text, styles.unseen]}>{`${text}\u200b`}</Text>
      <TextInput
        multiline
        aria-label={t('chat.field')}
        placeholder={t(isTextLarge() ? 'chat.field' : 'chat.placeholder')}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

/** `photos` are the tray's elements, `service` is `{route}` or null, `topic` the phrase to lead with. */
export function Composer({
  text,
  photos,
  service,
  topic,
  onChangeText,
  onAttach,
  onDetach,
  onSend,
}) {
  const isEmpty = !messageText(text) && photos.length === 0;
  const length = countCharacters(text);
  const isTooLong = length > LIMITS.chatCharacters;
  return (
    <View style={styles.composer}>
      <BarText>
        {isEmpty && <QuickPhrases first={topic} onPick={onChangeText} />}
        {photos.length > 0 && (
          <Strip contentContainerStyle={[styles.strip, styles.tray]}>{photos}</Strip>
        )}
        {service && (
          <View testID="attached-service" style={styles.service}>
            <ServiceChip route={service.route} numberOfLines={1} style={styles.chip} />
            <IconButton
              icon={X}
              color="secondaryText"
              label={t('chat.detach')}
              onPress={onDetach}
            />
          </View>
        )}
        {isTooLong && (
          <Text role="alert" variant="caption" color="errorText" style={styles.strip}>
            {t('messages.message_too_long')} ({length})
          </Text>
        )}
      </BarText>
      <View style={styles.row}>
        <IconButton
          icon={Paperclip}
          color="secondaryText"
          label={t('chat.attach')}
          onPress={onAttach}
        />
        <GrowingField text={text} onChangeText={onChangeText} />
        <IconButton
          icon={SendHorizontal}
          variant={isEmpty ? 'tonal' : 'main'}
          label={t('chat.send')}
          disabled={isEmpty || isTooLong}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingVertical: space.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  strip: { gap: space.xs, paddingHorizontal: space.md },
  tray: { paddingTop: space.xs },
  service: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  chip: { alignSelf: 'center', flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
  },
  field: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 136,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  text: {
    ...typography.body,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  unseen: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.sheet,
    color: colors.text,
    textAlignVertical: 'top',
  },
});
