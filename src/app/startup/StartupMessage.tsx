import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Screen } from '../../shared/ui/Screen';
import { MessageState } from '../../shared/ui/states/MessageState';

/** A `MessageState` as a whole screen, without a header. */
export function StartupMessage(props: ComponentProps<typeof MessageState>): ReactNode {
  return (
    <Screen>
      <SafeAreaView edges={['top']} style={styles.content}>
        <MessageState {...props} />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
