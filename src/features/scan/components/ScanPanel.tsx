import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {IconButton, TextField} from '../../../shared/components';
import {ScreenToastHost} from '../../../shared/toast/ScreenToastHost';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import type {Scan} from '../hooks/useScan';
import {BatchSummary} from './BatchSummary';
import {CodeLookup} from './CodeLookup';
import {CodeSuggestions} from './CodeSuggestions';
import {ScannedVehicle} from './ScannedVehicle';

interface ScanPanelProps {
  scan: Scan;
}

/** The result of a scan, above the code field. Only the result shrinks for the keyboard. */
export function ScanPanel({scan}: ScanPanelProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {result, typedText, batch, acceptVehicle} = scan;
  const hasTypedText = typedText.trim() !== '';

  return (
    <View style={styles.panel}>
      <ScreenToastHost />
      {result?.type === 'vehicle' ? (
        <ScannedVehicle key={result.vehicle.id} vehicleId={result.vehicle.id} />
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            (result || hasTypedText || batch.isEnabled) && styles.filled,
          ]}
        >
          {result && (
            <CodeLookup
              input={result.input}
              onSelect={acceptVehicle}
              onDismiss={scan.clearResult}
            />
          )}
          {hasTypedText && (
            <CodeSuggestions input={typedText} onSelect={acceptVehicle} />
          )}
          {batch.isEnabled && <BatchSummary batch={batch} />}
        </ScrollView>
      )}
      <View style={styles.entry}>
        <TextField
          isLabelHidden
          label={t('scan.entry.label')}
          placeholder={t('scan.entry.placeholder')}
          icon="keypad-outline"
          value={typedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onFocus={scan.clearResult}
          onChangeText={scan.changeTypedText}
          onSubmitEditing={scan.submitTypedText}
          trailing={
            hasTypedText && (
              <View style={styles.entryButtons}>
                <IconButton
                  icon="close-circle-outline"
                  variant="plain"
                  accessibilityLabel={t('scan.entry.clear')}
                  onPress={() => scan.changeTypedText('')}
                />
                <IconButton
                  icon="arrow-forward"
                  variant="primary"
                  accessibilityLabel={t('scan.entry.submit')}
                  onPress={scan.submitTypedText}
                />
              </View>
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    flexShrink: 1,
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  filled: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  entry: {paddingHorizontal: SPACING.lg},
  entryButtons: {flexDirection: 'row'},
}));
