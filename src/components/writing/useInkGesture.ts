import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StrokePoint } from '../../domain/ink/stroke';
import {
  endContact,
  findWritingContact,
  moveContact,
  removeContact,
  startContact,
  type Contact,
} from './contacts';
import { createInkPath } from './inkPath';

interface InkGesture {
  gesture: PanGesture;
  contacts: SharedValue<Contact[]>;
  /** The last stroke, from the moment it ends until React has drawn it. */
  pendingPath: SharedValue<string>;
}

/**
 * Collects strokes on the UI thread and calls `onStroke` once for each. It reads raw touches, since
 * a pan's own events start late and average all fingers; the pan keeps parents from taking over.
 */
export function useInkGesture(
  isEnabled: boolean,
  onStroke: (points: StrokePoint[]) => void,
): InkGesture {
  const contacts = useSharedValue<Contact[]>([]);
  const pendingPath = useSharedValue('');

  function updateContacts(update: (current: Contact[]) => void): void {
    'worklet';
    contacts.modify((current) => {
      update(current);
      return current;
    });
  }

  function finishStroke(current: Contact[], id: number): void {
    'worklet';
    const points = endContact(current, id);
    if (points === null) return;
    pendingPath.set(createInkPath(points));
    scheduleOnRN(onStroke, points);
  }

  const gesture = Gesture.Pan()
    .withTestId('writing-gesture')
    .enabled(isEnabled)
    .minDistance(0)
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      updateContacts((current) => {
        for (const touch of changedTouches) startContact(current, touch, Date.now());
      });
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      updateContacts((current) => {
        for (const touch of changedTouches) moveContact(current, touch, Date.now());
      });
    })
    .onTouchesUp(({ changedTouches }) => {
      'worklet';
      updateContacts((current) => {
        for (const touch of changedTouches) {
          moveContact(current, touch, Date.now());
          finishStroke(current, touch.id);
        }
      });
    })
    .onTouchesCancelled(({ changedTouches }) => {
      'worklet';
      updateContacts((current) => {
        for (const touch of changedTouches) removeContact(current, touch.id);
      });
    })
    .onFinalize((_, hasSucceeded) => {
      'worklet';
      // The order of the pan's end and the last touch's end is not specified.
      const writer = findWritingContact(contacts.get());
      if (hasSucceeded && writer) finishStroke(contacts.get(), writer.id);
      contacts.set([]);
    });

  return { gesture, contacts, pendingPath };
}
