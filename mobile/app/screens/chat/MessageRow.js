import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Bubble, PHOTO_SIZE } from '../../components/chat/Bubble';
import { confirm } from '../../components/feedback';
import { t } from '../../content';
import { formatDateTime, formatDay } from '../../content/format';
import { space, Text } from '../../design-system';
import { showError } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { selectUpload } from '../../services/kernel/media/slice';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

export const MessageRow = memo(function MessageRow({ day, message, ...marks }) {
  const { chat } = useCommands();
  const { id, text, mediaId, refusal, sentAt } = message;
  // A photo that will not upload holds back what follows it, so it can be given up.
  const isStuck = useSelector((state) => selectUpload(state, mediaId)?.uploadState === 'failed');
  const mayGiveUp = Boolean(refusal) || isStuck;

  async function discard() {
    const isSure = await confirm({
      destructive: true,
      icon: Trash,
      title: t('chat.deleteQuestion'),
      message: t(text && mediaId ? 'chat.deleteBothHelp' : 'chat.deleteHelp'),
      confirmLabel: t('chat.deleteConfirm'),
      cancelLabel: t('chat.keep'),
    });
    if (isSure) await chat.discard(id);
  }

  const photo = mediaId && (
    <PhotoThumbnail
      mediaId={mediaId}
      size={PHOTO_SIZE}
      label={t('chat.photo')}
      caption={formatDateTime(sentAt)}
    />
  );
  return (
    <View>
      {day && (
        <Text variant="label" color="secondaryText" align="center" style={styles.day}>
          {formatDay(day)}
        </Text>
      )}
      <Bubble
        {...marks}
        message={message}
        photo={photo}
        onRetry={refusal || message.stuck ? () => chat.retry(id).catch(showError) : null}
        onDelete={mayGiveUp ? () => discard().catch(showError) : null}
        onSendText={
          mayGiveUp && text && mediaId ? () => chat.sendWithoutPhoto(id).catch(showError) : null
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ day: { marginTop: space.md, marginBottom: space.xxs } });
