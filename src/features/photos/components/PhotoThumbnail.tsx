import {StyleSheet} from 'react-native';
import {usePhotoSources} from '../hooks/usePhotoSources';
import {PhotoImage} from './PhotoImage';

interface PhotoThumbnailProps {
  photoIds: string[];
}

/** The first of `photoIds`, for a list row. */
export function PhotoThumbnail({photoIds}: PhotoThumbnailProps) {
  const {sources} = usePhotoSources(photoIds.slice(0, 1));
  return <PhotoImage uri={sources[0]?.thumbnailUri} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {width: 68, height: 68},
});
