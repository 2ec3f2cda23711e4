import { useState, type ReactElement } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { SimulatedListener } from './createSimulatedListener';

const PANEL_COLOUR = '#E4E7EB';
const BUTTON_COLOUR = '#52606D';

interface SimulatedListenerOverlayProps {
  listener: SimulatedListener;
}

/** Appears while the app listens, and lets a developer choose what it hears. */
export function SimulatedListenerOverlay({
  listener,
}: SimulatedListenerOverlayProps): ReactElement | null {
  const isListening = useStore(listener.store, (state) => state.resolveAttempt !== null);
  const [text, setText] = useState('');
  if (!isListening) return null;

  function sendTranscript(): void {
    listener.finishAttempt({ kind: 'text', text });
    setText('');
  }

  return (
    <View testID="simulated-listener" style={styles.panel}>
      <TextInput
        aria-label="Simulated transcript"
        placeholder="Simulated microphone: type a transcript"
        placeholderTextColor={BUTTON_COLOUR}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendTranscript}
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button title="Send" color={BUTTON_COLOUR} onPress={sendTranscript} />
        <Button
          title="Silence"
          color={BUTTON_COLOUR}
          onPress={() => listener.finishAttempt({ kind: 'silence' })}
        />
        <Button
          title="Deny"
          color={BUTTON_COLOUR}
          onPress={() => listener.finishAttempt({ kind: 'denied' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    left: 0,
    right: 0,
    gap: 8,
    padding: 8,
    backgroundColor: PANEL_COLOUR,
  },
  input: { padding: 8, borderRadius: 4, backgroundColor: '#FFFFFF' },
  buttons: { flexDirection: 'row', gap: 8 },
});
