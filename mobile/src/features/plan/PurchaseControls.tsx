import { wording } from '@saywell/core/data/wording'
import type { BillingService, Offer } from '@saywell/core/ports/billingService'
import { listOffers, purchasePlan, restorePurchases } from '@saywell/core/store/billing'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { getErrorMessage } from '../../app/getErrorMessage'
import { useExclusiveTask } from '../../app/useExclusiveTask'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { Column } from '../../ui/layout'
import { Text } from '../../ui/Text'

const text = wording.plan

export function PurchaseControls({
  billing,
  onUpgraded,
}: {
  billing: BillingService
  onUpgraded: () => void
}) {
  const app = useApp()
  const context = useMemo(() => ({ ...app, billing }), [app, billing])
  const { runTask, isRunning } = useExclusiveTask()
  const [offers, setOffers] = useState<Offer[]>()
  const [errorMessage, setErrorMessage] = useState<string>()

  const showError = useCallback(
    (error: unknown) => setErrorMessage(getErrorMessage(error, text.storeFailed)),
    [],
  )
  const loadOffers = useCallback(() => listOffers(context).then(setOffers), [context])
  useEffect(() => void loadOffers().catch(showError), [loadOffers, showError])

  function callStore(request: () => Promise<void>) {
    setErrorMessage(undefined)
    runTask(request).catch(showError)
  }

  async function buyOffer({ planId }: Offer) {
    if (await purchasePlan(context, planId)) onUpgraded()
  }

  async function restorePlan() {
    if (await restorePurchases(context)) onUpgraded()
    else setErrorMessage(text.nothingToRestore)
  }

  const retryAction = { label: wording.common.retry, onPress: () => callStore(loadOffers) }
  return (
    <Column>
      {errorMessage !== undefined && (
        <Banner isError message={errorMessage} action={offers ? undefined : retryAction} />
      )}
      {!offers && errorMessage === undefined && <Banner message={text.loadingOffers} />}
      {offers?.length === 0 && <Banner message={text.unavailable} />}
      {offers?.map((offer) => (
        <Column key={offer.planId} gap="md">
          <Text variant="title" isCentered>
            {text.formatPrice(offer.price, offer.period)}
          </Text>
          <Button
            label={text.buy}
            isBusy={isRunning}
            onPress={() => callStore(() => buyOffer(offer))}
          />
        </Column>
      ))}
      <Button variant="secondary" label={text.restore} onPress={() => callStore(restorePlan)} />
      <Text variant="caption" color="textMuted" isCentered>
        {text.renewalTerms}
      </Text>
    </Column>
  )
}
