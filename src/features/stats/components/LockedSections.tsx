import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '../../../shared/routes';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatsCard } from './StatsCard';

const SECTIONS = [
  { name: 'months', icon: 'chart-bar' },
  { name: 'species', icon: 'leaf' },
  { name: 'rootingTimes', icon: 'timer-sand' },
  { name: 'failures', icon: 'leaf-off' },
] as const;

/** Names the premium sections, without figures. Each opens the Paywall. */
export function LockedSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  return (
    <StatsCard
      title={t('stats.locked.title')}
      description={t('stats.locked.description')}
      trailing={<Badge tone="accent" icon="crown" label={t('common.premium')} />}
    >
      <View>
        {SECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`stats.${name}.title`)}
            description={t(`stats.${name}.description`)}
            trailing={<Icon name="lock-outline" size={20} color="secondaryText" />}
            onPress={openPaywall}
          />
        ))}
      </View>
      <Button label={t('stats.locked.action')} onPress={openPaywall} />
    </StatsCard>
  );
}
