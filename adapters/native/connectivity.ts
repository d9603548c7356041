import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createNativeConnectivity(): Connectivity {
  // By default the library polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
