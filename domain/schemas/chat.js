import { z } from 'zod';
import { messageRefusal, messageText } from '../chat.js';
import { id, instant, optional, pageFields, record, says, wholeNumber } from './fields.js';

const seq = wholeNumber(0, 2 ** 31 - 1, 'seq_invalid');

const messageFields = {
  id: z.string(says('message_id_invalid')).regex(/^[!-~]{1,100}$/, 'message_id_invalid'),
  text: z.string(says('text_expected')).nullish().transform(messageText),
  mediaId: optional(id),
  serviceId: optional(id),
};

function isSendable(message, context) {
  const refusal = messageRefusal(message);
  if (refusal) context.addIssue({ code: 'custom', message: refusal, input: message });
}

export const agentMessageSchema = record({ ...messageFields, seenSeq: optional(seq) }).superRefine(
  isSendable,
);

export const userMessageSchema = record({
  ...messageFields,
  threadId: optional(id),
  // A phone's broken clock is no reason to refuse its message.
  writtenAt: optional(instant).catch(null),
}).superRefine(isSendable);

export const returnedReplySchema = record({
  id: messageFields.id,
  senderId: id,
  text: z.string(says('text_expected')).nullable(),
  writtenAt: instant,
  seal: z.string(says('text_expected')),
});

export const messagePageSchema = record({
  after: optional(seq),
  before: optional(seq),
  newest: z.stringbool(says('choice_invalid')).default(false),
  limit: pageFields.limit,
  cursor: optional(wholeNumber(0, 2 ** 31 - 1, 'cursor_invalid')),
});

export const markSchema = record({ seq });
