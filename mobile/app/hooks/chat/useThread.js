import { useIsFocused } from '@react-navigation/native';
import { regionDate } from '@freight/domain/region';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { appState } from '../../device/appState';
import { noting } from '../../device/errorLog';
import { selectMessages, selectThread } from '../../services/features/chat/selectors';
import { useCommands, useRegion } from '../useCore';

function toRows(messages, agentReadSeq, region) {
  const isRead = ({ fromAgent, seq }) => !fromAgent && seq <= agentReadSeq;
  const lastRead = messages.filter(isRead).at(-1);
  const days = messages.map((message) => regionDate(message.sentAt, region));
  return messages.map((message, index) => {
    const startsDay = days[index] !== days[index - 1];
    const repeats = (field) => !startsDay && messages[index - 1][field] === message[field];
    return {
      message,
      day: startsDay ? days[index] : null,
      showsSender: message.fromAgent && !repeats('senderId'),
      showsService: Boolean(message.serviceId) && !repeats('serviceId'),
      isRead: isRead(message),
      isLastRead: message === lastRead,
    };
  });
}

/**
 * The thread's `rows`, newest first. While the user is away among older messages, new replies are
 * held back and stay unread, so that the list does not move.
 */
export function useThread() {
  const { chat, notifier } = useCommands();
  const region = useRegion();
  const messages = useSelector(selectMessages);
  const { syncedSeq, agentReadSeq } = useSelector(selectThread);
  const [heldAfter, setHeldAfter] = useState(null);
  const isAway = heldAfter !== null;
  const isInFront = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isReading = useIsFocused() && isInFront && !isAway;

  useEffect(() => chat.open(), [chat]);
  useEffect(() => notifier.narrowView('chat', () => !isAway), [notifier, isAway]);
  useEffect(() => {
    // A mark that cannot be saved only leaves the badge up.
    if (isReading) chat.markRead().catch(noting('chat/markRead'));
  }, [chat, isReading, syncedSeq]);

  const rows = useMemo(() => {
    const isHeld = ({ fromAgent, seq }) => heldAfter !== null && fromAgent && seq > heldAfter;
    const shown = messages.filter((message) => !isHeld(message));
    return toRows(shown, agentReadSeq, region).reverse();
  }, [messages, heldAfter, agentReadSeq, region]);

  const setAway = (away) => setHeldAfter((held) => (away ? (held ?? syncedSeq) : null));
  return { rows, isAway, setAway };
}
