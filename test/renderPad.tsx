import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Button, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DigitChoiceSheet } from '../src/components/writing/DigitChoiceSheet';
import { WritingPad } from '../src/components/writing/WritingPad';
import { createSeededRandom } from '../src/domain/random';
import { createDigitRecognizer } from '../src/handwriting/createDigitRecognizer';
import { AppContext } from '../src/hooks/appContext';
import { useHandwriting } from '../src/hooks/useHandwriting';
import { createTimerSpeaker } from '../src/services/createTimerSpeaker';
import type { Services } from '../src/services/services';
import { createAppStores } from '../src/stores/appStores';
import { createMemoryStore } from './createMemoryStore';
import { layOutPad } from './writeDigits';

function Dictation({ boxCount }: { boxCount: number | null }) {
  const handwriting = useHandwriting(boxCount);
  const [isAsking, setIsAsking] = useState(false);
  const { reading } = handwriting;
  return (
    <>
      <WritingPad handwriting={handwriting} isColoured isDisabled={isAsking} />
      <Text testID="reading">{reading.status === 'read' ? reading.answer : reading.status}</Text>
      <Button title="Prüfen" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <DigitChoiceSheet handwriting={handwriting} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

/** Renders the pad alone, with its reading as text and a button that opens the digit choice. */
export function renderPad(boxCount: number | null, digitRecognizer = createDigitRecognizer()) {
  const services: Services = {
    digitRecognizer,
    speaker: createTimerSpeaker(),
    listener: { getAvailability: async () => 'unavailable', start: jest.fn(), stop: jest.fn() },
    keyValueStore: createMemoryStore(),
    printer: { printHtml: jest.fn() },
    random: createSeededRandom(1),
  };
  const context = { services, stores: createAppStores(services) };
  const onRender = jest.fn();
  const createTree = (count: number | null) => (
    <GestureHandlerRootView>
      <AppContext value={context}>
        <NavigationContainer>
          <Profiler id="pad" onRender={onRender}>
            <Dictation boxCount={count} />
          </Profiler>
        </NavigationContainer>
      </AppContext>
    </GestureHandlerRootView>
  );
  render(createTree(boxCount));
  layOutPad();
  return { onRender, setBoxCount: (count: number) => screen.rerender(createTree(count)) };
}
