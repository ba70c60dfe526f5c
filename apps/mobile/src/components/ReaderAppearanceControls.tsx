import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import { usePreference } from '../hooks/usePreference';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  usePageFontSize,
  usePageThemeName,
} from '../hooks/useReaderAppearance';
import type { PageThemeName } from '../stores/preferencesStore';
import { PAGE_THEMES } from '../theme/themes';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { AppSlider } from './AppSlider';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';
import { Touchable } from './Touchable';

export const TYPE_SAMPLE = 'Aa';
const PAGE_THEME_NAMES: PageThemeName[] = ['light', 'sepia', 'dark'];
/** In percent, because the native slider reports fractions with single precision. */
const LINE_SPACING_RANGE = { minimumValue: 120, maximumValue: 200, step: 5 };

function PageThemeTiles(): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const [selectedName, setSelectedName] = usePageThemeName();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {PAGE_THEME_NAMES.map((name) => {
        const { page, text: color } = PAGE_THEMES[name];
        const label = getText(`reader.appearance.${name}`);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={name === selectedName}
            onPress={() => setSelectedName(name)}
            style={[styles.tile, name === selectedName && styles.selectedTile, { backgroundColor: page }]}
          >
            <AppText style={[styles.typeSample, { color }]}>{TYPE_SAMPLE}</AppText>
            <AppText variant="caption" style={{ color }}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

interface LabeledSliderProps extends ComponentProps<typeof AppSlider> {
  label: string;
  valueText: string;
}

function LabeledSlider({ label, valueText, ...sliderProps }: LabeledSliderProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="labelStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" color="textMuted">
          {valueText}
        </AppText>
      </View>
      <AppSlider accessibilityLabel={label} {...sliderProps} />
    </View>
  );
}

function FontSizeSlider(): ReactNode {
  const { getText } = useLocalization();
  const [fontSize, setFontSize] = usePageFontSize();
  return (
    <LabeledSlider
      label={getText('reader.appearance.fontSize')}
      valueText={getText('reader.appearance.points', { size: fontSize })}
      minimumValue={MIN_FONT_SIZE}
      maximumValue={MAX_FONT_SIZE}
      step={1}
      value={fontSize}
      onValueChange={(size) => setFontSize(Math.round(size))}
    />
  );
}

function LineSpacingSlider(): ReactNode {
  const { getText, formatNumber } = useLocalization();
  const [lineSpacing, setLineSpacing] = usePreference('lineSpacing');
  return (
    <LabeledSlider
      label={getText('reader.appearance.lineSpacing')}
      valueText={formatNumber(lineSpacing)}
      {...LINE_SPACING_RANGE}
      value={Math.round(lineSpacing * 100)}
      onValueChange={(percent) => setLineSpacing(Math.round(percent) / 100)}
    />
  );
}

/** Edits the device's page preferences. It has no outer padding, and expects the `background` color behind it. */
export function ReaderAppearanceControls(): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const [typeface, setTypeface] = usePreference('typeface');
  const [textAlignment, setTextAlignment] = usePreference('textAlignment');
  const [underlinesSavedWords, setUnderlinesSavedWords] = usePreference('underlinesSavedWords');
  return (
    <View style={styles.container}>
      <PageThemeTiles />
      <View>
        <FontSizeSlider />
        <LineSpacingSlider />
      </View>
      <SegmentedControl
        options={[
          { value: 'serif', label: 'Literata', fontFamily: FONTS.serifSemiBold },
          { value: 'sans', label: 'Inter' },
        ]}
        value={typeface}
        onChange={setTypeface}
      />
      <SegmentedControl
        options={[
          { value: 'left', label: getText('reader.appearance.left') },
          { value: 'justified', label: getText('reader.appearance.justified') },
        ]}
        value={textAlignment}
        onChange={setTextAlignment}
      />
      <SwitchRow
        label={getText('reader.appearance.underlineSavedWords')}
        value={underlinesSavedWords}
        onChange={setUnderlinesSavedWords}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.sm + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
  selectedTile: { padding: SPACING.sm, borderWidth: 2, borderColor: colors.accent },
  typeSample: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 32 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
}));
