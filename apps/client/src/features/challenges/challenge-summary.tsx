import { countIn } from '@club/domain/challenges/kinds';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatMonthDay } from '@club/domain/format/time';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GiftIcon from 'lucide-react-native/icons/gift';
import UsersIcon from 'lucide-react-native/icons/users';
import WatchIcon from 'lucide-react-native/icons/watch';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Banner } from '@/ui/banner';
import { Card, Column, Group } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeTime, isCompeting } from './challenge-row';

const LOG = { icon: DumbbellIcon, title: 'Log a workout', href: '/progress?view=workouts' };
const WAYS_TO_SCORE = {
  checkins: undefined,
  workouts: LOG,
  minutes: LOG,
  steps: { icon: WatchIcon, title: 'Where your steps come from', href: '/progress/sources' },
};

/** `children` end the card, and are the member's choices about their entry. */
export function ChallengeSummary({
  challenge,
  children,
}: {
  challenge: Schemas['ChallengeDetail'];
  children: ReactNode;
}): ReactElement {
  const { mine, metric, target, prize, prizeCount, entrants, state, joinBy, rules } = challenge;
  const today = useToday();
  const [reading, setReading] = useState(false);
  const way = isCompeting(challenge) && WAYS_TO_SCORE[metric];
  const deadline = !mine && state === 'open' ? ` · join by ${formatMonthDay(joinBy)}` : '';
  return (
    <Column gap={16}>
      {mine?.won && <Banner tone="brand" text={`You won: ${prize}. Collect it at the front desk.`} />}
      {mine?.disqualifiedFor && <Banner tone="danger" text={`You were disqualified: ${mine.disqualifiedFor}`} />}
      <Card>
        <Text kind="title" digits>
          {mine && `${formatNumber(mine.progress)} of `}
          {countIn(metric, target)}
        </Text>
        {mine && <ProgressBar label="Your progress" fraction={Math.min(1, mine.progress / target)} />}
        {mine?.completedAt && (
          <Fact icon={CircleCheckIcon} text={`Target reached on ${formatMonthDay(mine.completedAt)}`} />
        )}
        <Fact icon={ClockIcon} text={describeTime(challenge, today) + deadline} />
        <Fact icon={GiftIcon} text={prize} />
        <Fact icon={UsersIcon} text={`${countOf(entrants, 'member')} joined`} />
        {children}
      </Card>
      <Group>
        {way && <ListRow {...way} />}
        <ListRow
          icon={FileTextIcon}
          title="Rules"
          detail={
            prizeCount
              ? `${countOf(prizeCount, 'prize')}, for the first to finish`
              : 'Everyone who reaches the target wins'
          }
          onPress={() => setReading(true)}
        />
      </Group>
      {reading && (
        <Sheet title="Rules" onClose={() => setReading(false)}>
          <Column gap={12} tabIndex={0}>
            {rules.map((rule) => (
              <Text key={rule}>{rule}</Text>
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}
