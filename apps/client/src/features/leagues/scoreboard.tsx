import { SIDES } from '@club/domain/leagues/schemas';
import { otherSide } from '@club/domain/leagues/scoring';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { fixed } from '@/ui/theme';
import type { Match } from './match-rows';

/** A line for each side, with the sets or games that it won picked out. */
export function Scoreboard({ match }: { match: Match }): ReactElement {
  return (
    <Card gap={16} style={{ backgroundColor: fixed.green, paddingVertical: 24 }}>
      {SIDES.map((side) => (
        <Row key={side}>
          <Row grow>
            <Text kind={match.score.length > 0 ? 'strong' : 'heading'} style={{ color: fixed.onGreen }}>
              {side === 'away' && match.score.length === 0 ? `v ${match.away}` : match[side]}
            </Text>
            {match.winner === side && <TrophyIcon size={18} color={fixed.accent} />}
          </Row>
          {[...match.score.entries()].map(([position, part]) => (
            <Text
              key={position}
              kind="heading"
              digits
              center
              style={{
                minWidth: 32,
                flexShrink: 0,
                color: part[side] > part[otherSide(side)] ? fixed.accent : fixed.onGreen,
              }}
            >
              {part[side]}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}
