import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Owl } from '../../components/ui/Owl';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { Text } from '../../components/ui/Text';
import type { Profile } from '../../domain/profiles/profile';
import { SESSION_SENTENCES } from '../../domain/speech/sentences/sessionSentences';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useElementSize } from '../../hooks/useElementSize';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useSpeech } from '../../hooks/useSpeech';
import { spacing } from '../../theme/theme';
import { ProfileTile } from './ProfileTile';

interface ProfileGridProps {
  profiles: readonly Profile[];
  onSelect: (profileId: string) => void;
}

const MIN_TILE_WIDTH = 132;
/** On a tablet, a family's few tiles are larger than those of a class. */
const MIN_LARGE_TILE_WIDTH = 200;
const MAX_LARGE_TILE_COUNT = 6;

export function ProfileGrid({ profiles, onSelect }: ProfileGridProps): ReactElement {
  const { speak } = useSpeech();
  const { isShort, isTablet } = useLayoutClass();
  const { width, onLayout } = useElementSize();
  const question = SESSION_SENTENCES.chooseProfile;
  const hasLargeTiles = isTablet && profiles.length <= MAX_LARGE_TILE_COUNT;
  const minTileWidth = hasLargeTiles ? MIN_LARGE_TILE_WIDTH : MIN_TILE_WIDTH;
  const rowWidth = Math.max(width, minTileWidth) + spacing.md;
  const columnCount = Math.floor(rowWidth / (minTileWidth + spacing.md));
  const tileWidth = Math.floor(rowWidth / columnCount) - spacing.md;

  return (
    <>
      <View style={styles.header} onLayout={onLayout}>
        <View style={styles.titles}>
          <Text variant="eyebrow">Zahlenkauz</Text>
          <Text role="heading" variant="title">
            {question}
          </Text>
        </View>
        <PressableSurface
          aria-label="Anweisung wiederholen"
          variant="flat"
          onPress={() => void speak(createSentenceSpeech(question))}
        >
          <Owl size={isShort ? 60 : 80} />
        </PressableSurface>
      </View>
      <ScrollView contentContainerStyle={[styles.grid, width === 0 && styles.unmeasured]}>
        {profiles.map((profile) => (
          <ProfileTile
            key={profile.id}
            profile={profile}
            width={tileWidth}
            onPress={() => onSelect(profile.id)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  titles: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingBottom: spacing.sm },
  unmeasured: { opacity: 0 },
});
