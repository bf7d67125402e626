import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import type {Command} from '../../../domain/command';
import {getCommandPhotos, getCommandText} from '../../../domain/outbox';
import {AppText} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {createStyles, RADIUS, SPACING} from '../../../theme';

interface CommandContentProps {
  command: Command;
}

/** The text and photos that discarding `command` would delete. */
export function CommandContent({command}: CommandContentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {photoFiles} = useDependencies();
  const text = getCommandText(command);
  const photos = getCommandPhotos(command);

  return (
    <>
      {text !== '' && (
        <View style={styles.textBox}>
          <AppText selectable variant="caption">
            {text}
          </AppText>
        </View>
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({id}) => (
            <Image
              key={id}
              alt={t('outbox.attachedPhoto')}
              source={{uri: photoFiles.getPhotoUri(command.userId, id)}}
              style={styles.photo}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  textBox: {
    padding: 10,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
  photos: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  photo: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
}));
