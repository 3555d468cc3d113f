import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False only when the device knows that it has no connection. Android's first state is unknown, and "not connected". */
export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).type !== 'none';
}
