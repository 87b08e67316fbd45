import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { SPACING } from '../../app/theme'
import { AfterFirstPaint } from '../../ui/AfterFirstPaint'

const SIZE = 132
/** Four modules of a 49-module code. The library draws none by default. */
const QUIET_ZONE = 11

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({ link, label }: { link: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <AfterFirstPaint>
        <QRCode value={link} size={SIZE} quietZone={QUIET_ZONE} />
      </AfterFirstPaint>
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: SPACING.xs, overflow: 'hidden' },
})
