import { formatMoney } from '@club/domain/format/money';
import { formatNumber } from '@club/domain/format/numbers';
import { dateOf, formatDate, formatWhen } from '@club/domain/format/time';
import { daysBetween } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { radius, useColors } from '@/ui/theme';

const BACKUP_IS_OLD_AFTER_DAYS = 2;

function Figure({ label, value, onPress }: { label: string; value: string; onPress(): void }): ReactElement {
  return (
    <Press
      role="link"
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: 150 * useTextScale(),
        padding: 16,
        borderRadius: radius.card,
        backgroundColor: useColors().surface,
      }}
    >
      <Text kind="caption" tone="muted">
        {label}
      </Text>
      <Text kind="heading" digits>
        {value}
      </Text>
    </Press>
  );
}

function LastBackup({ at }: { at: string | null }): ReactElement {
  const today = useToday();
  const recent = at !== null && daysBetween(dateOf(at), today) <= BACKUP_IS_OLD_AFTER_DAYS;
  const overdue = at ? `No backup has run since ${formatDate(at)}.` : 'No backup has run on this server yet.';
  return (
    <Text kind="caption" tone={recent ? 'muted' : 'warning'}>
      {recent ? `Last backup: ${formatWhen(at, today)}` : overdue}
    </Text>
  );
}

export function Dashboard(): ReactElement {
  const today = useToday();
  return (
    <QueryView query={api.useQuery('get', '/api/dashboard')}>
      {({ activeMembers, visitsToday, owedCents, waitingRequests, lastBackupAt }) => (
        <Column gap={8}>
          <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
            <Figure
              label="Active members"
              value={formatNumber(activeMembers)}
              onPress={() => router.push('/manage/members?status=active')}
            />
            <Figure
              label="Visits today"
              value={formatNumber(visitsToday)}
              onPress={() => router.setParams({ report: 'visits', from: today, to: today })}
            />
            <Figure label="Owed" value={formatMoney(owedCents)} onPress={() => router.setParams({ report: 'owed' })} />
            <Figure
              label="Requests waiting"
              value={formatNumber(waitingRequests)}
              onPress={() => router.push('/manage/requests')}
            />
          </Row>
          <LastBackup at={lastBackupAt} />
        </Column>
      )}
    </QueryView>
  );
}
