import { fullName, initials, type Named } from '@club/domain/format/names';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { clubUrl } from '@/platform/host';
import { Text } from './text';
import { radius, useColors } from './theme';

export function Avatar({
  person,
  size = 40,
}: {
  person: Named & { photoUrl?: string | null };
  size?: number;
}): ReactElement {
  const frame = { width: size, height: size, borderRadius: radius.round, backgroundColor: useColors().brandSoft };
  if (person.photoUrl)
    return (
      <Image source={{ uri: clubUrl + person.photoUrl }} aria-label={`Photo of ${fullName(person)}`} style={frame} />
    );
  return (
    <View aria-hidden style={[frame, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text kind={size > 60 ? 'title' : 'label'} tone="brand" maxFontSizeMultiplier={1}>
        {initials(person)}
      </Text>
    </View>
  );
}
