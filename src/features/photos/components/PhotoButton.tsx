import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../../../shared/components';
import {PhotoImage} from './PhotoImage';

interface PhotoButtonProps {
  uri: string;
  index: number;
  photoCount: number;
  onPress(index: number): void;
  /** Defaults to a square of the parent's width. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoButton({
  uri,
  index,
  photoCount,
  onPress,
  style = styles.square,
}: PhotoButtonProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('photos.open', {position: index + 1, photoCount})}
      onPress={() => onPress(index)}
      style={style}
    >
      <PhotoImage uri={uri} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: {aspectRatio: 1},
});
