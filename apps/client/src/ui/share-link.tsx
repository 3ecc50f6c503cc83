import { capitalise } from '@club/domain/format/names';
import { setStringAsync } from 'expo-clipboard';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Button } from './button';
import { Input } from './input';
import { Column } from './layout';
import { toast } from './overlay-store';

/** `what` names the text: "link". */
export function CopyButton({ what, text }: { what: string; text: string }): ReactElement {
  return (
    <Button
      label={`Copy ${what}`}
      icon={CopyIcon}
      onPress={() =>
        setStringAsync(text).then((copied) =>
          toast(copied ? `${capitalise(what)} copied` : `Select the ${what} to copy by hand.`),
        )
      }
    />
  );
}

export function CopyLink({ url }: { url: string }): ReactElement {
  return (
    <Column gap={8}>
      <Input label="Link" value={url} readOnly selectTextOnFocus />
      <CopyButton what="link" text={url} />
    </Column>
  );
}
