import type { Network } from '@saywell/core/ports/network'
import { getNetworkStateAsync } from 'expo-network'

export const expoNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
}
