import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fixed, radius } from './theme';

/** Black on white in both themes, with the margin that a scanner needs. */
export function QrCode({ label, value, size = 240 }: { label: string; value: string; size?: number }): ReactElement {
  return (
    <View
      role="img"
      aria-label={label}
      style={{ alignSelf: 'center', padding: 24, borderRadius: radius.control, backgroundColor: fixed.paper }}
    >
      <QRCode value={value} size={size} color={fixed.ink} backgroundColor={fixed.paper} />
    </View>
  );
}
