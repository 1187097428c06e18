import { getErrorCode } from '@hockey/core/sync/ApiError';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/overlayStore';
import { describeRequestError } from './describeRequestError';

/** Like `useWrite`, for a call to the server: on failure it tells the user and resolves to false. */
export function useServerRequest(): (sendRequest: () => Promise<unknown>) => Promise<boolean> {
  const { reportError } = useServices();
  const showToast = useShowToast();
  return async (sendRequest) => {
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (!getErrorCode(error)) reportError(error);
      showToast('error', describeRequestError(error));
      return false;
    }
  };
}
