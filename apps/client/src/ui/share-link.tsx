import { setStringAsync } from 'expo-clipboard';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Button } from './button';
import { Input } from './input';
import { Column } from './layout';
import { toast } from './overlay-store';

export function CopyLink({ url }: { url: string }): ReactElement {
  return (
    <Column gap={8}>
      <Input label="Link" value={url} readOnly selectTextOnFocus />
      <Button
        label="Copy link"
        icon={CopyIcon}
        onPress={() =>
          setStringAsync(url).then((copied) => toast(copied ? 'Link copied' : 'Select the link and copy it.'))
        }
      />
    </Column>
  );
}
