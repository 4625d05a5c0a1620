import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export type ConnectionStatus = 'online' | 'offline' | 'server_unreachable';

export const useConnection = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function useConnectionStatus(): ConnectionStatus {
  return useConnection(({ hasNetwork, isServerReachable }) => {
    if (!hasNetwork) {
      return 'offline';
    }
    return isServerReachable ? 'online' : 'server_unreachable';
  });
}

/** Returns the function that stops watching. */
export function watchNetwork(): () => void {
  // Requests show whether the server is reachable, so NetInfo need not poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => {
    const hasNetwork = state.isConnected !== false;
    useConnection.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
  });
}
