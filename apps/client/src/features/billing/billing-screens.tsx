import { formatMoney } from '@club/domain/format/money';
import { fullName } from '@club/domain/format/names';
import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { api, PAGED } from '@/core/api/client';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedGroup } from '@/ui/paged-group';
import { onePage, PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Owed } from './account-sections';
import { useAccount } from './balance';
import { CardOnFile, TestPaymentsNote } from './card-on-file';
import { TransactionRow } from './transaction-row';

const RECENT = 3;

export function BillingScreen(): ReactElement {
  const ledger = api.useInfiniteQuery('get', '/api/me/transactions', {}, PAGED);
  return (
    <Screen title="Card and balance" back="/account">
      <TestPaymentsNote />
      <QueryView query={useAccount()}>
        {(account) => (
          <>
            {account.bills.length === 0 && <Banner tone="brand" text="You owe nothing." />}
            <Owed />
            <Section title="Payment method">
              <CardOnFile account={account} />
            </Section>
          </>
        )}
      </QueryView>
      <Section
        title="Recent"
        action={<Button kind="quiet" label="All transactions" onPress={() => router.push('/account/transactions')} />}
      >
        <PagedGroup
          query={onePage(ledger, ledger.data?.pages[0]?.items.slice(0, RECENT))}
          empty="Nothing has been paid yet."
          row={(row) => <TransactionRow key={row.id} transaction={row} />}
        />
      </Section>
    </Screen>
  );
}

export function TransactionsScreen(): ReactElement {
  const query = api.useInfiniteQuery('get', '/api/me/transactions', {}, PAGED);
  return (
    <Screen title="Transactions" back="/account" fill>
      <TestPaymentsNote />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        row={(transaction) => <TransactionRow transaction={transaction} />}
        empty={
          <EmptyState
            icon={ReceiptIcon}
            title="No transactions"
            detail="Dues, programs and fees appear here, with their receipts."
          />
        }
      />
    </Screen>
  );
}

const PROBLEMS = { failed_payment: 'Unpaid', failed_refund: 'Refund failed', refund_owed: 'Cash to hand over' };

export function PaymentProblemsScreen(): ReactElement {
  const query = api.useInfiniteQuery('get', '/api/billing/problems', {}, PAGED);
  return (
    <Screen title="Failed payments" back="/manage" inSidebar fill>
      <TestPaymentsNote />
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        row={(problem) => (
          <ListRow
            title={fullName(problem)}
            detail={`${problem.description} · ${formatMoney(problem.amountCents)}`}
            trailing={<Badge label={PROBLEMS[problem.what]} tone="warning" />}
            href={
              problem.what === 'failed_payment' ? `/manage/members/${problem.memberId}` : `/transactions/${problem.id}`
            }
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheckIcon}
            title="Nothing needs attention"
            detail="Failed payments, and refunds to pay by hand, appear here."
          />
        }
      />
    </Screen>
  );
}
