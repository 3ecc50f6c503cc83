import type { ReactElement } from 'react';
import { FixturesSection } from '@/features/leagues/fixtures-section';
import { ProgramScreen } from '@/features/programs/program-screen';

export function ProgramRoute(): ReactElement {
  return <ProgramScreen forLeague={(program) => <FixturesSection program={program} />} />;
}
