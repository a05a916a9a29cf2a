import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../IconCircle';
import { Touchable } from '../Touchable';

const REPEAT_DELAY_MILLISECONDS = 400;
const REPEAT_INTERVAL_MILLISECONDS = 100;

interface StepperButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  /** VoiceOver reads it after each press. */
  valueText: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function StepperButton({
  icon,
  label,
  valueText,
  isDisabled,
  onStep,
}: StepperButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MILLISECONDS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <IconCircle icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
