import {useTranslation} from 'react-i18next';
import {getCommandPhotos, type OutboxItem} from '../../../domain/outbox';
import {useFormat} from '../../../shared/hooks/useFormat';
import {describeCommand} from '../describeCommand';

export function useItemSummary(
  {command, uploadedPhotoCount}: OutboxItem,
  nowMs: number,
) {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const photoCount = getCommandPhotos(command).length;
  const detail =
    photoCount > 0
      ? t('outbox.photoProgress', {
          sentCount: uploadedPhotoCount,
          count: photoCount,
        })
      : formatShortDateTime(command.createdAt, nowMs);

  return {
    ...describeCommand(command, t),
    subtitle: [command.target.vehicleCode, detail].filter(Boolean).join(' · '),
  };
}
