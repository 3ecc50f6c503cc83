import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';

/** For someone who is known only as "Mary Jo R.". */
export function PlayerAvatar({ name }: { name: string }): ReactElement {
  const [firstName = '', lastName = ''] = name.split(/ (?=\S+$)/);
  return <Avatar person={{ firstName, lastName }} />;
}
