import { PRIORITY } from '../capacity.js';
import { isWrite } from './routeKinds.js';

const isUpload = ({ headers }) => headers['content-type']?.startsWith('multipart/');

/** Past its capacity the server turns away reads, then writes, and last the routes that match. */
export function shedLoad(app, capacity, urgentRoutes) {
  app.addHook('onRoute', (route) => {
    const { handler, method, url, schema } = route;
    const usual = isWrite(method) ? PRIORITY.writing : PRIORITY.reading;
    const priority = urgentRoutes.test(url) ? PRIORITY.urgent : usual;
    // A file may wait on the photo store, which must not hold up the other reads.
    const waitsItsTurn = priority === PRIORITY.reading && !schema.reply.mediaTypes;
    route.handler = function admitted(request, reply) {
      capacity.admit(priority);
      const handle = () => handler.call(this, request, reply);
      if (waitsItsTurn) return capacity.hold(() => capacity.inTurn(handle));
      // An upload waits on its phone's link, not on the server.
      return isUpload(request) ? handle() : capacity.hold(handle);
    };
  });
}
