// The entry of a Metro bundle that `npm run check-bundles` executes, with a stub for `fetch`.
import { createApolloApi } from '../../src/api/createApolloApi';
import { createErrorReporter } from '../../src/api/createErrorReporter';

async function runProbe() {
  const tokenStore = { readTokens: async () => ({ accessToken: 'token' }) };
  const { syncApi } = createApolloApi({ serverUrl: 'https://sync.invalid', fetch }, tokenStore);
  await syncApi.listTeams({});
  await createErrorReporter('token', 'https://rollbar.invalid/item')(new Error());
}

globalThis.probeCompletion = runProbe();
