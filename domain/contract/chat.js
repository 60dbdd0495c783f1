import { userMessageSchema } from '../schemas/chat.js';
import { ENTRIES } from './names/entries.js';
import { EVENTS } from './names/events.js';
import { NEWS } from './names/news.js';
import { Towns } from './offers.js';
import { flag, id, instant, integer, oneOf, pageOf, shape, text } from './shapes.js';

const Content = shape({ text: text.nullable(), mediaId: id.nullable() });
const Written = Content.extend({ serviceId: id.nullable(), service: Towns.nullable() });

export const ChatMessage = shape({
  id: text,
  threadId: id,
  seq: integer,
  senderId: id,
  senderName: text.nullable(),
  fromAgent: flag,
  ...Written.shape,
  sentAt: instant.describe('When the server stored it'),
  writtenAt: instant.nullable(),
  state: oneOf(['sent']),
  seal: text.optional().describe('On an agent’s. With it, a phone can give the reply back'),
});

export const ThreadMarks = shape({
  id,
  lastSeq: integer,
  userReadSeq: integer,
  agentReadSeq: integer,
});

export const MessagePage = pageOf(ChatMessage).extend({ thread: ThreadMarks });

export const Thread = ThreadMarks.extend({
  userName: text.nullable(),
  userPhone: text.nullable(),
  unreadCount: integer,
  serviceId: id.nullable().describe('The last service that a message was about'),
  unansweredSince: instant.nullable(),
  lastMessageAt: instant.nullable(),
  lastMessage: Content.extend({ senderId: id }).nullable(),
});

export const events = {
  [EVENTS.messageNew]: ChatMessage,
  [EVENTS.threadChanged]: ThreadMarks,
};

export const requests = {
  [EVENTS.messageSend]: {
    input: userMessageSchema,
    acknowledgement: shape({ message: ChatMessage }),
  },
};

export const news = {
  [NEWS.supportReply]: shape({ seq: integer, senderName: text.nullable(), text: text.nullable() }),
};

export const entries = {
  [ENTRIES.message]: Written,
  [ENTRIES.reply]: shape({ senderId: id, text: text.nullable(), writtenAt: instant, seal: text }),
};
