import { OfflineError } from '../domain/errors'
import type { Network } from '../ports/network'

export async function assertOnline({ network }: { network: Network }): Promise<void> {
  if (!(await network.isOnline())) throw new OfflineError()
}
