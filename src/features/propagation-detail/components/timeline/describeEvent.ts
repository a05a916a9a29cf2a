import type { FailureReason } from '../../../../domain/propagation';
import type { TimelineEvent } from '../../../../domain/timeline';
import { t } from '../../../../i18n/i18n';
import { STAGE_ICONS } from '../../../../shared/propagations/icons';
import type { IconName } from '../../../../shared/ui/Icon';
import type { DetailOverlay } from '../../DetailOverlay';

interface EventDescription {
  icon: IconName;
  title: string;
  text?: string | null;
  /** What a tap opens. An event without one is read-only. */
  overlay?: DetailOverlay;
}

export function describeFailureReason(reason: FailureReason | null): string | null {
  return (
    reason && t('detail.failure.reason', { reason: t(`propagation.failureReasons.${reason}`) })
  );
}

export function describeEvent(event: TimelineEvent): EventDescription {
  switch (event.kind) {
    case 'stage':
      return { icon: STAGE_ICONS[event.stage], title: t(`detail.timeline.stages.${event.stage}`) };
    case 'water':
      return {
        icon: 'water-check',
        title: t('detail.timeline.water'),
        overlay: { kind: 'waterLogMenu', waterLog: event.waterLog },
      };
    case 'move': {
      const { methodChange, isLatest } = event;
      return {
        icon: 'swap-horizontal',
        title: t('detail.timeline.move', {
          fromMethod: t(`propagation.methods.${methodChange.fromMethod}`),
          toMethod: t(`propagation.methods.${methodChange.toMethod}`),
        }),
        overlay: isLatest ? { kind: 'moveRemoval', methodChange } : undefined,
      };
    }
    case 'note':
      return {
        icon: 'note-text-outline',
        title: t('detail.timeline.note'),
        text: event.note.text,
        overlay: { kind: 'noteMenu', note: event.note },
      };
    case 'failure':
      return {
        icon: 'leaf-off',
        title: t('propagation.failed'),
        text: describeFailureReason(event.reason),
        overlay: { kind: 'failure' },
      };
    case 'transfer':
      return {
        icon: 'gift-outline',
        title: t('propagation.transferred'),
        text: event.text,
        overlay: { kind: 'transfer' },
      };
  }
}
