import {StyleSheet, View} from 'react-native';
import {AppText} from '../ui/AppText';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  isLarge: boolean;
  isInverted?: boolean;
}

export function TitleBlock({
  title,
  subtitle,
  isLarge,
  isInverted,
}: TitleBlockProps) {
  return (
    <View style={styles.block}>
      <AppText
        role="heading"
        variant="title"
        color={isInverted ? 'onHeader' : 'text'}
        numberOfLines={2}
        style={!isLarge && styles.smallTitle}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="caption"
          color={isInverted ? 'onHeaderSecondary' : 'textSecondary'}
          numberOfLines={2}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {flex: 1},
  smallTitle: {fontSize: 18, lineHeight: 24, letterSpacing: -0.2},
});
