import type { ReactElement } from 'react';
import { DeskScreen } from '@/features/check-in/desk-screen';
import { Checklist } from '@/features/club/checklist';

export function FrontDeskScreen(): ReactElement {
  return <DeskScreen notice={<Checklist />} />;
}
