import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../../../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

/** An icon tile, a title and a subtitle, without a container. */
export function ListRow({title, subtitle, icon, tone, trailing}: ListRowProps) {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
