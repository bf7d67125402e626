import {useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Icon} from '../../../shared/components';
import {selectConnectionId} from '../../../store/connection/connection.selectors';
import {useAppSelector} from '../../../store/hooks';
import {createStyles, RADIUS} from '../../../theme';

interface PhotoImageProps {
  uri: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** A cropped photo over a placeholder icon. A failed download is repeated on the next connection. */
export function PhotoImage({uri, style}: PhotoImageProps) {
  const styles = useStyles();
  const requestKey = `${useAppSelector(selectConnectionId)} ${uri}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color="textSecondary" />
      {uri !== undefined && failedRequestKey !== requestKey && (
        <Image
          key={uri}
          accessibilityIgnoresInvertColors
          source={{uri}}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
}));
