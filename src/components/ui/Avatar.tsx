import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNameInitial } from '../../domain/profiles/profileName';
import { radii } from '../../theme/theme';
import { SchoolText } from './SchoolText';

interface AvatarProps {
  name: string;
  colour: string;
  size: number;
}

export function Avatar({ name, colour, size }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colour }]}
    >
      <SchoolText fontSize={Math.round(size * 0.48)}>{getNameInitial(name)}</SchoolText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
