import { makeCode, WINDOW_MS, windowAt } from '@club/domain/check-in/card-code';
import { formatMemberNumber, fullName } from '@club/domain/format/names';
import { formatDate } from '@club/domain/format/time';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { isUnanswered } from '@/core/api/api-error';
import { useNow } from '@/core/clock';
import { useOnline } from '@/core/online';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { FamilySwitcher } from '@/features/households/public';
import { StatusBadge } from '@/features/members/public';
import { brightenScreen } from '@/platform/screen-light';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { CourtLines } from '@/ui/court-lines';
import { Column, Row } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { fixed, radius } from '@/ui/theme';
import { useCardKey } from './use-card-key';

const RING_RADIUS = 9;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** Bright while this screen is in front, and back to normal when it or the app is left. */
function useBrightScreen(): void {
  const [active, setActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setActive(state === 'active'));
    return () => subscription.remove();
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      const brightened = brightenScreen().catch(() => undefined);
      return () => void brightened.then((restore) => restore?.());
    }, [active]),
  );
}

function RotatingCode({ device, secret, offline }: { device: string; secret: string; offline: boolean }): ReactElement {
  const { subject: me } = useSubject();
  const now = useNow(1000);
  const left = WINDOW_MS - (now % WINDOW_MS);
  return (
    <>
      <QrCode
        label="Check-in code"
        value={makeCode(secret, { memberNumber: me.memberNumber, device, window: windowAt(now), offline })}
      />
      <Row style={{ justifyContent: 'center' }}>
        <Svg width={24} height={24} aria-hidden>
          <Circle
            cx={12}
            cy={12}
            r={RING_RADIUS}
            stroke={fixed.green}
            strokeOpacity={0.15}
            strokeWidth={4}
            fill="none"
          />
          <Circle
            cx={12}
            cy={12}
            r={RING_RADIUS}
            stroke={fixed.green}
            strokeWidth={4}
            fill="none"
            strokeDasharray={`${(RING_LENGTH * left) / WINDOW_MS} ${RING_LENGTH}`}
            transform="rotate(-90 12 12)"
          />
        </Svg>
        <Text kind="detail" digits style={{ color: fixed.ink }}>
          New code in {Math.ceil(left / 1000)} s
        </Text>
        {offline && <Badge label="offline" tone="warning" />}
      </Row>
    </>
  );
}

export function CardScreen(): ReactElement {
  const { club } = useSignedIn();
  const { subject: me, memberId } = useSubject();
  const card = useCardKey(memberId);
  const offline = !useOnline() || isUnanswered(card.error);
  useBrightScreen();
  return (
    <Screen title="Membership card" back="/" inSidebar>
      <FamilySwitcher />
      <View style={styles.card}>
        <Column gap={4} style={styles.head}>
          <CourtLines />
          <Text kind="label" style={{ color: fixed.accent }}>
            {club.name}
          </Text>
          <Text kind="title" numberOfLines={2} style={{ color: fixed.onGreen }}>
            {fullName(me)}
          </Text>
          <Row wrap gap={12}>
            <Text kind="strong" digits style={{ color: fixed.onGreen }}>
              {formatMemberNumber(me.memberNumber)}
            </Text>
            <StatusBadge status={me.status} />
          </Row>
        </Column>
        <View style={styles.body}>
          {card.data ? (
            <RotatingCode device={card.data.device} secret={card.data.key} offline={offline} />
          ) : (
            <QueryView query={card}>{() => null}</QueryView>
          )}
        </View>
      </View>
      {me.status !== 'active' && (
        <Banner
          tone="warning"
          text={`Your membership is ${me.status}${me.frozenUntil ? ` until ${formatDate(me.frozenUntil)}` : ''}, so this card will not let you in. The front desk can help.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, borderRadius: radius.card, overflow: 'hidden', backgroundColor: fixed.paper },
  head: { padding: 20, backgroundColor: fixed.green },
  body: { paddingTop: 12, paddingBottom: 20 },
});
