import { ERROR_STATUSES } from '@hockey/core/sync/ApiError';
import { ROUTES } from '@hockey/core/sync/routes';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { handleFakeRequest } from '../../dev/standIns/fakeServer/createFakeApi';

/** msw intercepts this origin, so no request leaves the process. */
export const MSW_SERVER_URL = 'https://sync.invalid';

/** Serves every route of the protocol from the fake server's `state`. */
export function createMswServer(state) {
  const handlers = Object.entries(ROUTES).map(([name, { method, path }]) =>
    http[method.toLowerCase()](MSW_SERVER_URL + path, async ({ request, params }) => {
      const query = Object.fromEntries(new URL(request.url).searchParams);
      const body = JSON.parse((await request.text()) || '{}');
      const accessToken = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
      try {
        return HttpResponse.json(
          handleFakeRequest(state, name, { ...query, ...body, ...params }, accessToken),
        );
      } catch ({ code, message }) {
        return HttpResponse.json({ code, message }, { status: ERROR_STATUSES[code] ?? 500 });
      }
    }),
  );
  return setupServer(...handlers);
}
