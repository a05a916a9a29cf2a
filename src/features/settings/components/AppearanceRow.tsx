import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setAppearance } from '../../../commands/settings/preferences';
import { type Appearance, APPEARANCES } from '../../../domain/settings';
import { useCommand } from '../../../shared/hooks/useCommand';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { MenuSheet } from '../../../shared/ui/overlays/MenuSheet';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  dark: 'weather-night',
  light: 'white-balance-sunny',
  system: 'cellphone',
};

export function AppearanceRow({ appearance }: { appearance: Appearance }): ReactNode {
  const { t } = useTranslation();
  const saveAppearance = useCommand(setAppearance);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        label={t('settings.appearance.label')}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('settings.appearance.label')}
          items={APPEARANCES.map((option) => ({
            icon: APPEARANCE_ICONS[option],
            label: t(`settings.appearance.${option}`),
            role: 'radio',
            isChecked: option === appearance,
            trailing: option === appearance && <Icon name="check" color="accent" />,
            onPress: () => saveAppearance.run(option),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
