import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import type {PhotoSource} from '../photos.types';

/** Returns a function from a photo ID to its file on this phone. */
export function useLocalPhotoSource(): (photoId: string) => PhotoSource {
  const {photoFiles} = useDependencies();
  const userId = useAppSelector(selectUserId) ?? '';
  return id => {
    const uri = photoFiles.getPhotoUri(userId, id);
    return {id, uri, thumbnailUri: uri};
  };
}
