import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { CardHeading } from './CardHeading';

const FORMAT_ICONS = { csv: 'table-large', photos: 'image-multiple-outline' } as const;

interface ExportCardProps {
  format: keyof typeof FORMAT_ICONS;
  itemCount: number;
  isBusy: boolean;
  onExport: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

export function ExportCard({
  format,
  itemCount,
  isBusy,
  onExport,
  children,
}: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <CardHeading
        icon={FORMAT_ICONS[format]}
        title={t(`exporting.${format}.title`)}
        subtitle={t(`exporting.${format}.summary`, { count: itemCount })}
      />
      <AppText color="secondaryText">{t(`exporting.${format}.description`)}</AppText>
      {children}
      <Button
        icon="tray-arrow-up"
        label={t(`exporting.${format}.action`)}
        isBusy={isBusy}
        onPress={onExport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
