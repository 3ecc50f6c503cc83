import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/ui/states';
import { useColors } from '@/ui/theme';

export function Problem({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View
      role="main"
      style={{ flex: 1, justifyContent: 'center', padding: 24, backgroundColor: useColors().background }}
    >
      <EmptyState icon={CircleAlertIcon} title={title} detail={detail}>
        {children}
      </EmptyState>
    </View>
  );
}
