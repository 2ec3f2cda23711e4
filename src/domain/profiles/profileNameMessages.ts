import { MAX_NAME_LENGTH, MAX_PROFILE_COUNT } from './profile';
import type { RefusedName } from './profileNameList';

export function describeRefusal({ name, reason }: RefusedName): string {
  switch (reason) {
    case 'empty':
      return 'Bitte geben Sie einen Namen ein.';
    case 'too_long':
      return `„${name}“ ist zu lang. Erlaubt sind ${MAX_NAME_LENGTH} Zeichen.`;
    case 'duplicate':
      return `„${name}“ gibt es schon. Ergänzen Sie zum Beispiel einen Buchstaben des Nachnamens.`;
    case 'profile_limit':
      return `Für „${name}“ ist kein Platz. Möglich sind ${MAX_PROFILE_COUNT} Kinder.`;
  }
}
