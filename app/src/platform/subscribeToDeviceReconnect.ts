import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. Sync detects an unreachable server itself.
configure({ reachabilityShouldRun: () => false });

/** Also fires on a change between Wi-Fi and cellular, which may leave a Wi-Fi login page behind. */
export function subscribeToDeviceReconnect(listener: () => void): () => void {
  let previousNetwork: string | undefined;
  return addEventListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength.
    const network = [type, isConnected, isInternetReachable].join();
    if (isConnected && previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });
}
