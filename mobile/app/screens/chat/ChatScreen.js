import Headset from 'lucide-react-native/icons/headset';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/base';
import { Composer } from '../../components/chat/Composer';
import { EmptyState, Notice } from '../../components/feedback';
import { t } from '../../content';
import { BarText, space } from '../../design-system';
import { useChatDraft } from '../../hooks/chat/useChatDraft';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { useRefresher } from '../../hooks/useRefresher';
import { selectTrip } from '../../services/features/trips/selectors';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { MessageList } from './MessageList';

const TRAY_PHOTO_SIZE = 88;

function DraftComposer({ writing, topic, onSend }) {
  const { draft, change, addPhoto, removePhoto, send } = writing;
  const route = useSelector((state) => selectTrip(state, draft.serviceId)?.offer);
  const capture = usePhotoCapture('chat', addPhoto);
  const photos = draft.mediaIds.map((mediaId, index) => (
    <PhotoThumbnail
      key={mediaId}
      isDraft
      mediaId={mediaId}
      size={TRAY_PHOTO_SIZE}
      label={t('chat.attachedPhoto', { number: index + 1 })}
      onRemove={() => removePhoto(mediaId)}
    />
  ));
  return (
    <Composer
      text={draft.text}
      photos={photos}
      service={draft.serviceId ? { route } : null}
      topic={topic}
      onChangeText={(text) => change({ text })}
      onAttach={() => capture()}
      onDetach={() => change({ serviceId: null })}
      onSend={() => send().then(onSend)}
    />
  );
}

// Apart from the screen, so that a keystroke does not draw the messages again.
function Writing({ serviceId, opening, ...props }) {
  const writing = useChatDraft(serviceId, opening);
  return writing.draft && <DraftComposer writing={writing} {...props} />;
}

export function ChatScreen({ navigation, route }) {
  const { serviceId, topic, opening } = route.params ?? {};
  const list = useRef(null);
  const [hasWritten, setHasWritten] = useState(false);
  useRefresher('chat');

  function afterSend() {
    setHasWritten(true);
    list.current?.showNewest();
  }

  const empty = (
    <ScrollView>
      <EmptyState icon={Headset} title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />
    </ScrollView>
  );
  return (
    <Screen
      title={t('chat.title')}
      offlineText={t('chat.offline')}
      scroll={false}
      onBack={navigation.goBack}
    >
      {topic === 'cancel' && !hasWritten && (
        <BarText>
          <Notice
            tone="warning"
            title={t('messages.cancel_needs_support')}
            style={{ margin: space.xs }}
          />
        </BarText>
      )}
      <MessageList ref={list} empty={empty} />
      <Writing serviceId={serviceId} opening={opening} topic={topic} onSend={afterSend} />
    </Screen>
  );
}
