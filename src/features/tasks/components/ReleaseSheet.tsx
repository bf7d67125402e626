import {useTranslation} from 'react-i18next';
import {RELEASE_REASONS, type ReleaseReason} from '../../../domain/task';
import {LinkCard, Sheet, type IconName} from '../../../shared/components';

const ICON_BY_REASON: Record<ReleaseReason, IconName> = {
  not_found: {mdi: 'map-marker-question-outline'},
  no_access: {mdi: 'gate'},
  needs_parts: {mdi: 'toolbox-outline'},
};

interface ReleaseSheetProps {
  onSelect(reason: ReleaseReason): unknown;
  onClose(): void;
}

export function ReleaseSheet({onSelect, onClose}: ReleaseSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('tasks.release.title')}
      subtitle={t('tasks.release.subtitle')}
      onClose={onClose}
    >
      {RELEASE_REASONS.map(reason => (
        <LinkCard
          key={reason}
          icon={ICON_BY_REASON[reason]}
          tone="service"
          title={t(`domain.releaseReason.${reason}`)}
          subtitle={t(`tasks.release.${reason}`)}
          onPress={() => onSelect(reason)}
        />
      ))}
    </Sheet>
  );
}
