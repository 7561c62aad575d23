import type { ReactElement } from 'react';
import { AttemptGate } from '../../components/player/AttemptGate';
import { Player } from '../../components/player/Player';
import type { RootScreenProps } from '../../navigation/types';

export function PlayerScreen({
  route,
}: RootScreenProps<'Player'>): ReactElement {
  return (
    <AttemptGate attemptId={route.params.attemptId} expectedPhase="playing">
      {(attempt, paper) => <Player attempt={attempt} paper={paper} />}
    </AttemptGate>
  );
}
