import { ApiError } from '@hockey/core/sync/ApiError';
import type { FastifyInstance } from 'fastify';

const MAX_JSON_DEPTH = 16;

/** Accepts only JSON bodies, and refuses deep nesting before it is parsed. */
export function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else if (exceedsMaxDepth(body))
        done(new ApiError('invalid_request', `Body nesting exceeds ${MAX_JSON_DEPTH} levels`));
      else void parseJson(request, body, done);
    },
  );
  // Fastify passes the body of a GET to no parser, and applies no size limit to it.
  app.addHook('preParsing', async ({ method, headers }) => {
    if (method === 'GET' && Number(headers['content-length']) > 0) {
      throw new ApiError('invalid_request', 'A GET request must have no body');
    }
  });
}

function exceedsMaxDepth(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;
  }
  return depth > MAX_JSON_DEPTH;
}
