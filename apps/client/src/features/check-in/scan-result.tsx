import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { formatTime } from '@club/domain/format/time';
import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, useColors, useIsDesktop } from '@/ui/theme';

export type DeskResult = Schemas['Scan'] | Error;

export function describeScan(
  { result, reason }: Pick<Schemas['Scan'], 'result' | 'reason'>,
  alreadyAt?: string | null,
): string {
  if (result === 'denied') return `Denied: ${reason}`;
  return alreadyAt ? `Allowed, already checked in at ${formatTime(alreadyAt)}` : 'Allowed';
}

/** Stays until the next scan. A scan that got no answer is never shown as denied. */
export function ScanResult({ result }: { result: DeskResult | undefined }): ReactElement {
  const colors = useColors();
  const desktop = useIsDesktop();
  if (!result)
    return (
      <EmptyState
        icon={ScanLineIcon}
        title="Ready for the next member"
        detail="Scan a card or key tag, or type a number or a name."
      />
    );
  const failed = result instanceof Error;
  const member = failed ? null : result.member;
  const [tone, Icon] = failed
    ? (['warning', WifiOffIcon] as const)
    : result.result === 'allowed'
      ? (['brand', CircleCheckIcon] as const)
      : (['danger', CircleXIcon] as const);
  const headline = failed ? 'Not checked: no answer from the server' : describeScan(result, result.alreadyAt);
  return (
    <Column
      gap={16}
      role="alert"
      style={{ backgroundColor: colors[tone], borderRadius: radius.card, padding: desktop ? 32 : 20 }}
    >
      <Row gap={12}>
        <View>
          <Icon size={40} color={colors.onFill} />
        </View>
        <Text kind={desktop && headline.length < 26 ? 'display' : 'title'} tone="onFill">
          {headline}
        </Text>
      </Row>
      {failed && <Text tone="onFill">{result.message}</Text>}
      {!failed && result.paymentOverdue && (
        <Banner tone="warning" text="A payment is overdue. Open their page to take it." />
      )}
      {!failed && result.waiverMissing && (
        <Banner tone="warning" text="The waiver is not signed. They can sign it on Home in the app." />
      )}
      {member && (
        <Press role="link" onPress={() => router.push(`/manage/members/${member.id}`)}>
          <Row gap={16}>
            <Avatar person={member} size={desktop ? 128 : 80} />
            <Column grow>
              <Text kind="heading" tone="onFill">
                {fullName(member)}
              </Text>
              <Text tone="onFill" digits>
                {[formatMemberNumber(member.memberNumber), member.membershipType].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        </Press>
      )}
    </Column>
  );
}
