import type { ReactElement } from 'react';
import { Later } from '@/shell/later';

export default function Route(): ReactElement {
  return <Later screen="RecordsScreen" />;
}
