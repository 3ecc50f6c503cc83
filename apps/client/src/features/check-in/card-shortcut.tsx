import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependants, useSubject } from '@/core/subject';
import { CourtLines } from '@/ui/court-lines';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { fixed, radius } from '@/ui/theme';
import { useCardKey } from './use-card-key';

function KeepKey({ memberId }: { memberId?: string }): null {
  useCardKey(memberId);
  return null;
}

export function CardShortcut(): ReactElement {
  const { subject: me } = useSubject();
  const dependants = useDependants();
  return (
    <Press role="link" onPress={() => router.push('/card')} style={styles.card}>
      <CourtLines />
      <KeepKey />
      {dependants.map(({ id }) => (
        <KeepKey key={id} memberId={id} />
      ))}
      <Row style={{ justifyContent: 'space-between' }} top>
        <Text kind="label" style={{ color: fixed.accent }}>
          {`Membership card · ${me.status === 'active' ? 'tap to check in' : me.status}`}
        </Text>
        <View style={styles.code}>
          <QrCodeIcon size={28} color={fixed.green} />
        </View>
      </Row>
      <Column>
        <Text kind="heading" style={{ color: fixed.onGreen }}>
          {fullName(me)}
        </Text>
        <Text kind="detail" digits style={{ color: fixed.onGreen }}>
          {formatMemberNumber(me.memberNumber)}
          {me.membershipType ? ` · ${me.membershipType}` : ''}
        </Text>
      </Column>
    </Press>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 176,
    padding: 20,
    gap: 16,
    borderRadius: radius.card,
    backgroundColor: fixed.green,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  code: { padding: 10, borderRadius: radius.control, backgroundColor: fixed.accent },
});
