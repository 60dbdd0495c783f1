import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Button, IconButton } from '../../components/base';
import { t } from '../../content';
import { colors, shadows, space } from '../../design-system';
import { useThread } from '../../hooks/chat/useThread';
import { showError, useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { selectHasOlderMessages, selectUnreadCount } from '../../services/features/chat/selectors';
import { MessageRow } from './MessageRow';

const NEAR_NEWEST = 80;

const keyOf = (row) => row.message.id;
const renderRow = ({ item }) => <MessageRow {...item} />;

/** Upside down, so that it opens at the newest message and older pages move nothing. */
export function MessageList({ ref, empty }) {
  const { chat } = useCommands();
  const { rows, isAway, setAway } = useThread();
  const hasOlder = useSelector(selectHasOlderMessages);
  const unreadCount = useSelector(selectUnreadCount);
  const list = useRef(null);
  const [loadOlder, loadingOlder] = useAction((onFailure) => chat.loadOlder().catch(onFailure));

  function showNewest() {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setAway(false);
  }
  useImperativeHandle(ref, () => ({ showNewest }));

  if (rows.length === 0) return empty;
  const older = hasOlder && (
    <Button
      variant="link"
      title={t('chat.loadOlder')}
      busy={loadingOlder}
      onPress={() => loadOlder(showError)}
    />
  );
  return (
    <View style={styles.frame}>
      <FlatList
        inverted
        ref={list}
        testID="messages"
        aria-label={t('chat.messages')}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={14}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > NEAR_NEWEST)}
        // Offline, scrolling stays quiet: the button is there to try again.
        onEndReached={() => loadOlder(() => {})}
        ListFooterComponent={older || null}
      />
      {isAway && (
        <View style={styles.corner}>
          <IconButton
            icon={ChevronDown}
            label={t('chat.toNewest')}
            style={styles.toNewest}
            onPress={showNewest}
          />
          <Badge count={unreadCount} style={styles.badge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  toNewest: {
    ...shadows.floating,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: -space.xs, right: 0, pointerEvents: 'none' },
});
