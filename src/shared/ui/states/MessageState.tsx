import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { IllustrationSubject } from '../../illustrations/PlantIllustration';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Picture } from '../Picture';
import { ScreenScrollView } from '../ScreenScrollView';

interface MessageStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** For a screen with no records yet. */
  illustration?: IllustrationSubject;
  /** For every other state. */
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list: empty, no match, error or deleted record. */
export function MessageState({
  title,
  message,
  illustration,
  icon,
  children,
}: MessageStateProps): ReactNode {
  const pictureSize = useWindowDimensions().height / 4;
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <ScreenScrollView>
        <View style={styles.content}>
          {illustration && (
            <Picture
              illustration={illustration}
              style={[styles.picture, { width: pictureSize, height: pictureSize }]}
            />
          )}
          {icon && <IconCircle icon={icon} size={80} color="accent" />}
          <View style={styles.text}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {message}
            </AppText>
          </View>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScreenScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  picture: { borderRadius: RADIUS.round },
  text: { gap: SPACING.sm, maxWidth: 330 },
  actions: { gap: SPACING.sm, minWidth: 220, maxWidth: '100%' },
});
