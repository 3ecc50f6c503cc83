import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, type Tone, useColors } from './theme';

const ICONS: Record<Tone, LucideIcon> = {
  brand: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
  muted: InfoIcon,
};

export function Banner({
  tone = 'muted',
  text,
  children,
}: {
  tone?: Tone;
  text: string;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  const Icon = ICONS[tone];
  return (
    <Column
      gap={8}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{ backgroundColor: colors[`${tone}Soft`], borderRadius: radius.control, padding: 12 }}
    >
      <Row top>
        <View>
          <Icon size={20} color={colors[tone]} />
        </View>
        <Text kind="detail">{text}</Text>
      </Row>
      {children}
    </Column>
  );
}
