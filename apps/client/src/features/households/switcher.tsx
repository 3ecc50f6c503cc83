import { useGlobalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { actFor, useDependants, useSubject } from '@/core/subject';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { NoticeStrip } from '@/ui/notice-strip';

export function FamilySwitcher(): ReactElement | null {
  const [dependants, { memberId }] = [useDependants(), useSubject()];
  if (dependants.length === 0) return null;
  return (
    <Chips
      label="Card and bookings for"
      scroll
      choices={[
        { value: undefined, label: 'Me' },
        ...dependants.map(({ id, firstName }) => ({ value: id, label: firstName })),
      ]}
      value={memberId}
      onChange={actFor}
    />
  );
}

/** Says whose bookings these are. A notice about a dependant links here with `?for=`. */
export function ActingForStrip(): ReactElement | null {
  const { subject, memberId } = useSubject();
  const linked = useGlobalSearchParams<{ for?: string }>().for;
  useEffect(() => {
    if (linked) actFor(linked);
  }, [linked]);
  if (!memberId) return null;
  return (
    <NoticeStrip
      tone="brand"
      text={`Card and bookings are ${subject.firstName}’s`}
      action={<Button kind="quiet" label="Back to me" onPress={() => actFor(undefined)} />}
    />
  );
}
