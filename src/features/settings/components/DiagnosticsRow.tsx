import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setDiagnosticsConsent } from '../../../commands/settings/diagnosticsConsent';
import { useCommand } from '../../../shared/hooks/useCommand';
import { createThemedStyles } from '../../../shared/theme/theme';
import { RADIUS } from '../../../shared/theme/tokens';
import { ListRow } from '../../../shared/ui/ListRow';
import { SlidingIndicator } from '../../../shared/ui/SlidingIndicator';

const THUMB_SIZE = 22;

/** Decorative: the whole row is the switch. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumbBounds}>
        <SlidingIndicator
          selectedIndex={isOn ? 1 : 0}
          itemCount={2}
          color={isOn ? 'onAccent' : 'secondaryText'}
        />
      </View>
    </View>
  );
}

export function DiagnosticsRow({ diagnosticsOn }: { diagnosticsOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const saveConsent = useCommand(setDiagnosticsConsent);
  return (
    <ListRow
      icon="bug-outline"
      label={t('settings.diagnostics.label')}
      description={t('settings.diagnostics.hint')}
      role="switch"
      isChecked={diagnosticsOn}
      trailing={<SwitchIndicator isOn={diagnosticsOn} />}
      onPress={() => saveConsent.run(!diagnosticsOn)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.track },
  activeTrack: { backgroundColor: colors.accent },
  thumbBounds: { width: 2 * THUMB_SIZE, height: THUMB_SIZE },
}));
