import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useLocalization } from '../../hooks/contexts';
import { useSheet } from '../../hooks/useSheet';
import type { ReviewDirection } from '../../stores/preferencesStore';

const DIRECTIONS: ReviewDirection[] = ['wordToTranslation', 'translationToWord', 'cloze'];

interface DirectionPickerProps {
  direction: ReviewDirection;
  onChange: (direction: ReviewDirection) => void;
}

export function DirectionPicker({ direction, onChange }: DirectionPickerProps): ReactNode {
  const { getText } = useLocalization();
  const sheet = useSheet();
  return (
    <View style={styles.picker}>
      <Chip hasMenu label={getText(`dictionary.review.directions.${direction}`)} onPress={sheet.openSheet} />
      <OptionSheet
        controller={sheet}
        title={getText('dictionary.review.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: getText(`dictionary.review.directions.${value}`),
        }))}
        value={direction}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
