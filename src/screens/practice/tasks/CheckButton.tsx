import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';

interface CheckButtonProps {
  isDisabled?: boolean;
  onPress: () => void;
}

export function CheckButton(buttonProps: CheckButtonProps): ReactElement {
  return <Button label="Prüfen" icon="checkmark" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
