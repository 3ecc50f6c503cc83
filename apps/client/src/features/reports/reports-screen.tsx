import { formatMoney } from '@club/domain/format/money';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate, formatWhen } from '@club/domain/format/time';
import { type DateRange, dateRange, REPORT_NAMES, type ReportName } from '@club/domain/reports/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { router } from 'expo-router';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useUrlState } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Form } from '@/ui/form/form';
import { DateField } from '@/ui/form/time-fields';
import { Card, Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { ReportView } from './report-view';

const TITLES: Record<ReportName, string> = {
  visits: 'Visits',
  classes: 'Classes',
  courts: 'Court use',
  revenue: 'Revenue',
  owed: 'Money owed',
  joins: 'Joins and leaves',
  absent: 'Stopped coming',
  members: 'Member export',
};
const RECENT_DAYS = [7, 30, 90, 365];

function Dashboard(): ReactElement {
  const today = useToday();
  return (
    <QueryView query={api.useQuery('get', '/api/dashboard')}>
      {({ activeMembers, visitsToday, owedCents, waitingRequests, lastBackupAt }) => (
        <Column gap={8}>
          <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
            {Object.entries({
              'Active members': formatNumber(activeMembers),
              'Visits today': formatNumber(visitsToday),
              Owed: formatMoney(owedCents),
              'Requests waiting': formatNumber(waitingRequests),
            }).map(([label, value]) => (
              <Card key={label} gap={0} style={{ flexGrow: 1, flexBasis: 150 }}>
                <Text kind="caption" tone="muted">
                  {label}
                </Text>
                <Text kind="heading" digits>
                  {value}
                </Text>
              </Card>
            ))}
          </Row>
          <Text kind="caption" tone={lastBackupAt ? 'muted' : 'warning'}>
            {lastBackupAt ? `Last backup: ${formatWhen(lastBackupAt, today)}` : 'No backup has run on this server yet.'}
          </Text>
        </Column>
      )}
    </QueryView>
  );
}

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [name = 'visits', setName] = useUrlState<ReportName>('report');
  const [[from = addDays(today, -29)], [to = today]] = [useUrlState('from'), useUrlState('to')];
  const [choosing, setChoosing] = useState(false);
  const query = api.useQuery(
    'get',
    '/api/reports/{name}',
    { params: { path: { name }, query: { from, to } } },
    { gcTime: 0 },
  );
  async function setRange(range: DateRange): Promise<void> {
    router.setParams(range);
    setChoosing(false);
  }
  return (
    <Screen title="Reports" back="/manage" inSidebar wide>
      <Dashboard />
      <Column>
        <Chips
          label="Report"
          scroll
          choices={REPORT_NAMES.map((value) => ({ value, label: TITLES[value] }))}
          value={name}
          onChange={setName}
        />
        {name !== 'owed' && name !== 'members' && (
          <Row wrap style={{ rowGap: 0 }}>
            <Chips
              label="Range"
              choices={RECENT_DAYS.map((days) => ({ value: addDays(today, 1 - days), label: `${days} days` }))}
              value={to === today ? from : undefined}
              onChange={(first) => setRange({ from: first, to: today })}
            />
            <Button
              kind="quiet"
              icon={CalendarDaysIcon}
              label={`${formatDate(from)} – ${formatDate(to)}`}
              onPress={() => setChoosing(true)}
            />
          </Row>
        )}
      </Column>
      <QueryView query={query}>{(report) => <ReportView title={TITLES[name]} report={report} />}</QueryView>
      {choosing && (
        <Sheet title="Date range" onClose={() => setChoosing(false)}>
          <Form schema={dateRange} initial={{ from, to }} submit="Show" onSubmit={setRange}>
            <DateField name="from" label="First day" />
            <DateField name="to" label="Last day" />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
