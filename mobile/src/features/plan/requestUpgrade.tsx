import { wording } from '@saywell/core/data/wording'
import type { PlanLimit } from '@saywell/core/domain/errors'
import Check from 'lucide-react-native/icons/check'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Column, Row } from '../../ui/layout'
import { Sheet } from '../../ui/sheets/Sheet'
import { openSheet } from '../../ui/sheets/SheetHost'
import { showSnackbar } from '../../ui/Snackbar'
import { Text } from '../../ui/Text'
import { openLegalSheet } from '../settings/openLegalSheet'
import { PurchaseControls } from './PurchaseControls'

function UpgradeSheet({
  limit,
  close,
}: {
  limit?: PlanLimit
  close: (isUpgraded?: boolean) => void
}) {
  const { billing } = useApp()
  return (
    <Sheet title={wording.plan.pro} onDismiss={close}>
      <Text variant="strong" isCentered>
        {limit ? wording.plan.reasons[limit] : wording.plan.generalReason}
      </Text>
      <Card>
        {wording.plan.benefits.map((benefit) => (
          <Row key={benefit} gap="md">
            <Icon icon={Check} size={18} />
            <Column isFlexible>
              <Text>{benefit}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Column gap="xs">
        {billing ? (
          <PurchaseControls billing={billing} onUpgraded={() => close(true)} />
        ) : (
          <Banner message={wording.plan.unavailable} />
        )}
        <Row>
          {[wording.terms, wording.privacy].map((page) => (
            <Button
              key={page.title}
              variant="text"
              label={page.title}
              onPress={() => openLegalSheet(page)}
              isFlexible
            />
          ))}
        </Row>
      </Column>
    </Sheet>
  )
}

/** Opens the Upgrade sheet with `limit` as its reason. Resolves to whether the teacher got Pro. */
export async function requestUpgrade(limit?: PlanLimit): Promise<boolean> {
  const isUpgraded = await openSheet<boolean>((close) => (
    <UpgradeSheet limit={limit} close={close} />
  ))
  if (isUpgraded) showSnackbar(wording.plan.activated)
  return isUpgraded ?? false
}
