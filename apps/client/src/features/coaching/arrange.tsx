import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/button';
import { useFormValue } from '@/ui/form/form';
import { Row } from '@/ui/layout';
import { askFirst } from '@/ui/overlay-store';

interface Props {
  list: string;
  index: number;
  label: string;
  /** Removing it would lose more than a line of typing. */
  precious?: boolean;
  sideways?: boolean;
  onMove?(to: number): void;
}

/** Moves or removes one item of a list in a form. */
export function Arrange({ list, index, label, precious, sideways, onMove }: Props): ReactElement {
  const [items, setItems] = useFormValue<unknown[]>(list);
  const others = items.filter((_, at) => at !== index);
  const [earlier, later] = sideways ? [ArrowLeftIcon, ArrowRightIcon] : [ArrowUpIcon, ArrowDownIcon];
  function moveTo(to: number): void {
    setItems([...others.slice(0, to), items[index], ...others.slice(to)]);
    onMove?.(to);
  }
  async function remove(): Promise<void> {
    const question = {
      title: `Remove ${label}?`,
      message: 'Its exercises go with it.',
      confirm: 'Remove',
      danger: true,
    };
    if (!precious || (await askFirst(question))) setItems(others);
  }
  return (
    <Row gap={0}>
      {index > 0 && <IconButton label={`Move ${label} earlier`} icon={earlier} onPress={() => moveTo(index - 1)} />}
      {index < others.length && (
        <IconButton label={`Move ${label} later`} icon={later} onPress={() => moveTo(index + 1)} />
      )}
      <IconButton label={`Remove ${label}`} icon={TrashIcon} onPress={remove} />
    </Row>
  );
}
