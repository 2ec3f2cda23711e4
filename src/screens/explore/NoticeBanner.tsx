import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/ui/Card';
import { Owl } from '../../components/ui/Owl';
import { SchoolText } from '../../components/ui/SchoolText';
import { Text } from '../../components/ui/Text';
import { formatDigits } from '../../domain/numbers/digitString';
import { createSentenceSpeech } from '../../domain/speech/speechSegment';
import { useSpeech } from '../../hooks/useSpeech';
import { useStores } from '../../hooks/useStores';
import { colours, radii, shadows, spacing } from '../../theme/theme';
import { useExploreStore } from './exploreContext';

const NOTICE_DURATION_MS = 4500;

/** The owl's notice, shown and spoken. It lies over the header, so that no panel moves. */
export function NoticeBanner(): ReactElement | null {
  const { speak } = useSpeech();
  const notice = useExploreStore((state) => state.notice);
  const hideNotice = useExploreStore((state) => state.hideNotice);
  const isListening = useStore(useStores().microphoneStore, (state) => state.isListening);

  const speakSentence = useEffectEvent(
    (sentence: string) => void speak(createSentenceSpeech(sentence)),
  );
  useEffect(() => {
    if (!notice) return undefined;
    speakSentence(notice.sentence);
    const timer = setTimeout(hideNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, hideNotice]);

  const shownNotice = isListening ? { sentence: 'Ich höre zu …', limit: undefined } : notice;
  if (!shownNotice) return null;
  return (
    <View style={styles.layer}>
      <Card tone="reward" role="alert" aria-live="polite" style={styles.banner}>
        <Owl pose={isListening ? 'idle' : 'think'} size={40} />
        <Text variant="label" style={styles.sentence}>
          {shownNotice.sentence}
        </Text>
        {shownNotice.limit !== undefined && (
          <View style={styles.limit}>
            <SchoolText fontSize={18}>{formatDigits(shownNotice.limit)}</SchoolText>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: -2,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: 460,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    boxShadow: shadows.raised,
  },
  sentence: { flex: 1 },
  limit: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colours.card,
  },
});
