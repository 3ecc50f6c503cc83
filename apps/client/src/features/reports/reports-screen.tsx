import { formatDate } from '@club/domain/format/time';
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
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryView } from '@/ui/states';
import { Dashboard } from './dashboard';
import { REPORTS } from './report-list';
import { ReportView } from './report-view';

const RECENT_DAYS = [7, 30, 90, 365];

export function ReportsScreen(): ReactElement {
  const today = useToday();
  const [asked, setName] = useUrlState<ReportName>('report');
  const name = REPORT_NAMES.find((known) => known === asked) ?? 'visits';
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
          scroll
          label="Report"
          choices={REPORT_NAMES.map((value) => ({ value, label: REPORTS[value].title }))}
          value={name}
          onChange={setName}
        />
        {!REPORTS[name].asOfToday && (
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
      <QueryView query={query}>{(report) => <ReportView name={name} report={report} />}</QueryView>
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
