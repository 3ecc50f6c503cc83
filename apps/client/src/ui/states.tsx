import { countOf } from '@club/domain/format/names';
import { formatDuration } from '@club/domain/format/time';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, isUnanswered } from '@/core/api/api-error';
import { Button } from './button';
import { Card, Column } from './layout';
import { Text } from './text';
import { radius, useColors } from './theme';

export function EmptyState({
  icon: Icon,
  title,
  detail,
  children,
}: {
  icon: LucideIcon;
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <Card style={{ alignItems: 'center', paddingVertical: 32 }}>
      <View style={{ padding: 16, borderRadius: radius.round, backgroundColor: colors.brandSoft }}>
        <Icon size={28} color={colors.brand} />
      </View>
      <Column gap={4}>
        <Text kind="strong" center>
          {title}
        </Text>
        {detail && (
          <Text kind="detail" tone="muted" center>
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

export function Skeleton(): ReactElement {
  const colors = useColors();
  return (
    <Column gap={8} role="progressbar" aria-label="Loading">
      {[1, 0.7, 0.4].map((opacity) => (
        <View
          key={opacity}
          style={{ height: 64, opacity, borderRadius: radius.card, backgroundColor: colors.sunken }}
        />
      ))}
    </Column>
  );
}

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch(): unknown;
}

/** Loading, error and offline, for any query. What was last fetched stays on screen, with its age. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  const { data, error, dataUpdatedAt, refetch } = query;
  const refused = error instanceof ApiError && error.status >= 400 && error.status < 500;
  if (data !== undefined && !refused) {
    const minutes = Math.max(1, Math.round((Date.now() - dataUpdatedAt) / MINUTE_MS));
    const age = minutes < 2880 ? formatDuration(minutes) : countOf(Math.round(minutes / 1440), 'day');
    return (
      <>
        {error ? (
          <Text kind="caption" tone="warning" style={{ paddingBottom: 8, flexShrink: 0 }}>
            Not up to date: last loaded {age} ago
          </Text>
        ) : null}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton />;
  return (
    <EmptyState icon={isUnanswered(error) ? WifiOffIcon : CircleAlertIcon} title={(error as Error).message}>
      {!refused && <Button label="Try again" onPress={refetch} />}
    </EmptyState>
  );
}
