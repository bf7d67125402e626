import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import type {Backend} from '../../../services/firebase/backend.types';
import {Section} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRequest} from '../../../store/useRequest';
import {useServerTime} from '../../../store/useServerTime';
import {PhotoCarousel} from './PhotoCarousel';
import {PhotoPlaceholder} from './PhotoPlaceholder';

/** Leaves the edge of a third photo visible. */
const PHOTO_WIDTH_RATIO = 0.42;
const PHOTO_HEIGHT = 104;

interface LastRentalProps {
  vehicle: Pick<Vehicle, 'id' | 'branchId'>;
}

/** Has the same height in every state, so the controls around it never move. */
export function LastRental({vehicle: {id, branchId}}: LastRentalProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const windowWidth = useWindowDimensions().width;
  const nowMs = useServerTime();
  const request = useRequest(
    useCallback(
      ({history}: Backend) =>
        history.fetchLastRental({branchId, vehicleId: id}),
      [branchId, id],
    ),
  );
  const rental = request.status === 'ok' ? request.value : null;

  return (
    <Section
      title={t('photos.lastRental')}
      hint={
        rental
          ? t('photos.rentalEnded', {
              time: formatDateTime(rental.endedAt, nowMs),
            })
          : undefined
      }
    >
      {rental ? (
        <PhotoCarousel
          photoIds={rental.photoIds}
          height={PHOTO_HEIGHT}
          thumbnailWidth={Math.round(windowWidth * PHOTO_WIDTH_RATIO)}
        />
      ) : (
        <PhotoPlaceholder
          status={request.status === 'ok' ? 'noRental' : request.status}
          height={PHOTO_HEIGHT}
          onRetry={request.retry}
        />
      )}
    </Section>
  );
}
