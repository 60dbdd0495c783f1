import { ChatMessage, MessagePage, Thread, ThreadMarks } from '@freight/domain/contract/chat';
import { EVENTS } from '@freight/domain/contract/names/events';
import { pageOf } from '@freight/domain/contract/shapes';
import {
  agentMessageSchema,
  markSchema,
  messagePageSchema,
  returnedReplySchema,
  userMessageSchema,
} from '@freight/domain/schemas/chat';
import { id, pageFields, record } from '@freight/domain/schemas/fields';
import { Refusal } from '../../platform/errors.js';
import { listThreads, loadThread } from './inbox.js';
import { markReadByAgent, markReadByUser, resolveThread } from './marks.js';
import { pageOfMessages } from './messages.js';
import { postMessage, returnReply } from './post.js';

function addUserRoutes(app, context) {
  async function postAsUser(input, user) {
    if ((input.threadId ?? user.id) !== user.id) throw new Refusal(404, 'not_found');
    return postMessage(context, { threadId: user.id, senderId: user.id }, input);
  }

  context.realtime.onRequest(EVENTS.messageSend, async (input, user) => ({
    message: await postAsUser(input, user),
  }));

  app.post(
    '/chat/messages',
    {
      schema: {
        summary: 'Write to support without the socket',
        body: userMessageSchema,
        reply: ChatMessage,
      },
    },
    ({ body, user }) => postAsUser(body, user),
  );

  app.post(
    '/chat/replies',
    {
      schema: {
        summary: 'Give back a reply of support’s that a restore lost',
        body: returnedReplySchema,
        reply: ChatMessage,
      },
    },
    ({ body, user }) => returnReply(context, user.id, body),
  );

  app.get(
    '/chat/messages',
    {
      schema: {
        summary: 'The user’s support messages',
        querystring: messagePageSchema,
        reply: MessagePage,
      },
    },
    ({ query, user }) => pageOfMessages(context, user.id, query),
  );

  app.post(
    '/chat/read',
    {
      schema: {
        summary: 'Mark support’s replies as read, up to a number',
        body: markSchema,
        reply: ThreadMarks,
      },
    },
    ({ body, user }) => markReadByUser(context, user.id, body.seq),
  );
}

function addAgentRoutes(app, context) {
  const params = record({ threadId: id });
  const url = '/ops/threads/:threadId';

  /** A handler that first makes sure that the thread's user exists. */
  const inThread = (handle) => async (request) => {
    const { id: threadId } = await loadThread(context, request.params.threadId);
    return handle(threadId, request);
  };

  app.get(
    '/ops/threads',
    {
      schema: {
        summary: 'Threads, longest unanswered first',
        querystring: record(pageFields),
        reply: pageOf(Thread),
      },
    },
    ({ query }) => listThreads(context, query),
  );

  app.get(url, { schema: { summary: 'One user’s thread', params, reply: Thread } }, (request) =>
    loadThread(context, request.params.threadId),
  );

  app.get(
    `${url}/messages`,
    {
      schema: {
        summary: 'A thread’s messages',
        params,
        querystring: messagePageSchema,
        reply: MessagePage,
      },
    },
    inThread((threadId, { query }) => pageOfMessages(context, threadId, query)),
  );

  app.post(
    `${url}/messages`,
    {
      schema: { summary: 'Write to a user', params, body: agentMessageSchema, reply: ChatMessage },
    },
    ({ params: { threadId }, body, user }) =>
      postMessage(context, { threadId, senderId: user.id }, body),
  );

  app.post(
    `${url}/read`,
    {
      schema: {
        summary: 'Mark a thread as read, up to a number',
        params,
        body: markSchema,
        reply: ThreadMarks,
      },
    },
    inThread((threadId, { body }) => markReadByAgent(context, threadId, body.seq)),
  );

  app.post(
    `${url}/resolve`,
    {
      schema: {
        summary: 'Mark messages as needing no answer',
        params,
        body: markSchema,
        reply: ThreadMarks,
      },
    },
    inThread((threadId, { body }) => resolveThread(context, threadId, body.seq)),
  );
}

export async function chatRoutes(app, { context }) {
  addUserRoutes(app, context);
  addAgentRoutes(app, context);
}
