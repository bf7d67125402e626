import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectOutboxPhotoIds} from '../../../store/photos/photos.selectors';
import {loadPhotoUrls} from '../../../store/photos/photos.thunks';
import {selectPhotoUrlsById} from '../../../store/photos/photoUrls.slice';
import {useRequest} from '../../../store/useRequest';
import type {PhotoLoadStatus, PhotoSource} from '../photos.types';
import {useLocalPhotoSource} from './useLocalPhotoSource';

/** Resolves each photo to its local file while it is in the outbox, and to signed URLs afterwards. */
export function usePhotoSources(photoIds: string[]) {
  const dispatch = useAppDispatch();
  const getLocalSource = useLocalPhotoSource();
  const urlsById = useAppSelector(selectPhotoUrlsById);
  const remoteIds = useAppSelector(
    state => photoIds.filter(id => !selectOutboxPhotoIds(state).has(id)),
    shallowEqual,
  );
  const request = useRequest(
    useCallback(
      () => dispatch(loadPhotoUrls(remoteIds)),
      [dispatch, remoteIds],
    ),
  );

  const sources = photoIds.flatMap((id): PhotoSource | [] => {
    if (!remoteIds.includes(id)) {
      return getLocalSource(id);
    }
    const urls = urlsById[id];
    return urls ? {id, uri: urls.url, thumbnailUri: urls.thumbnailUrl} : [];
  });

  function getStatus(): PhotoLoadStatus {
    if (request.status !== 'ok' && sources.length < photoIds.length) {
      return request.status;
    }
    return sources.length > 0 ? 'ok' : 'empty';
  }

  return {status: getStatus(), sources, renewUrls: request.retry};
}
