import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/radii';
import type { ControlVariant } from './controlColors';
import { IconButton } from './IconButton';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;

interface StepperButtonProps {
  icon: LucideIcon;
  label: string;
  variant: ControlVariant;
  isDisabled: boolean;
  /** Called once for a press, and repeatedly while the button is held. */
  onStep: () => void;
}

export function StepperButton({
  isDisabled,
  onStep,
  ...buttonProps
}: StepperButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const handleInterval = useEffectEvent(onStep);

  // A button that is disabled while held may never report its release.
  if (isDisabled && isRepeating) {
    setIsRepeating(false);
  }

  useEffect(() => {
    if (!isRepeating) {
      return undefined;
    }
    const intervalId = setInterval(() => handleInterval(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  function handleLongPress(): void {
    onStep();
    setIsRepeating(true);
  }

  return (
    <IconButton
      {...buttonProps}
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={handleLongPress}
      onPressOut={() => setIsRepeating(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
});
