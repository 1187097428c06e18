import { MAX_PAGE_BYTES } from '@hockey/core/sync/syncRecords';
import { getCaller } from '../auth/sessions';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

export function addSyncRoutes(context: ServerContext): void {
  const { database } = context;
  addRoute(
    context,
    'pushRecords',
    (input, request) => pushRecords(database, getCaller(request).userId, input),
    { bodyLimit: MAX_PAGE_BYTES },
  );
  addRoute(context, 'pullRecords', (input, request) =>
    pullRecords(database, getCaller(request).userId, input),
  );
}
