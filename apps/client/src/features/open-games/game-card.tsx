import { capitalise, countOf } from '@club/domain/format/names';
import { formatDay, formatTimeRange } from '@club/domain/format/time';
import { describeLevels } from '@club/domain/open-games/levels';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';
import { PlayerAvatar } from './player-avatar';

export type Game = Schemas['OpenGame'];

function Seats({ game: { players, placesLeft } }: { game: Game }): ReactElement {
  const borderColor = useColors().border;
  return (
    <Row gap={4} aria-hidden>
      {[...Array(players.length + placesLeft).keys()].map((seat) =>
        players[seat] ? (
          <PlayerAvatar key={seat} name={players[seat]} />
        ) : (
          <View key={seat} style={[styles.freeSeat, { borderColor }]} />
        ),
      )}
    </Row>
  );
}

export function GameCard({ game, badge, action }: { game: Game; badge?: string; action: ReactNode }): ReactElement {
  const { sport, format, courtName, startsAt, endsAt, players, placesLeft, note } = game;
  return (
    <Card>
      <Column>
        <Row wrap style={styles.apart}>
          <Text kind="strong">
            {formatDay(startsAt, useToday())}, {formatTimeRange(startsAt, endsAt)}
          </Text>
          {badge && <Badge label={badge} tone="brand" />}
        </Row>
        <Text kind="detail" tone="muted">
          {capitalise(sport)} {format} · {describeLevels(game)}
        </Text>
      </Column>
      <Row wrap style={styles.apart}>
        <Seats game={game} />
        {action}
      </Row>
      <Column>
        <Text kind="detail">
          {players.join(', ')} · {placesLeft > 0 ? `${countOf(placesLeft, 'place')} left` : 'Full'}
        </Text>
        <Text kind="detail" tone="muted">
          {note ? `${courtName} · “${note}”` : courtName}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  freeSeat: { width: 40, height: 40, borderRadius: radius.round, borderWidth: 1, borderStyle: 'dashed' },
});
