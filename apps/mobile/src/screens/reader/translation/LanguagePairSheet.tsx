import { LANGUAGES, type Language } from '@glosa/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization, useSession } from '../../../hooks/contexts';
import type { SheetController } from '../../../hooks/useSheet';
import { useShowError } from '../../../hooks/useToast';
import {
  saveBookLanguages,
  type BookLanguageChoice,
  type BookLanguagePair,
} from '../../../services/translation/bookLanguagePair';
import { SPACING } from '../../../theme/tokens';

interface LanguageChipsProps {
  title: string;
  languages: readonly Language[];
  value: Language | null;
  onChange: (language: Language) => void;
}

function LanguageChips({ title, languages, value, onChange }: LanguageChipsProps): ReactNode {
  const { getText } = useLocalization();
  return (
    <View role="group" aria-label={title}>
      <AppText variant="labelStrong">{title}</AppText>
      <View style={styles.chips}>
        {languages.map((language) => (
          <Chip
            key={language}
            label={getText(`common.languages.${language}`)}
            isSelected={language === value}
            selectedVariant="tonal"
            onPress={() => onChange(language)}
          />
        ))}
      </View>
    </View>
  );
}

interface LanguagePairSheetProps {
  controller: SheetController;
  bookId: string;
  bookPair: BookLanguagePair;
}

export function LanguagePairSheet({
  controller,
  bookId,
  bookPair: { source, target },
}: LanguagePairSheetProps): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showError = useShowError();
  const saveChoice = (choice: BookLanguageChoice): void =>
    void saveBookLanguages(session, bookId, choice).catch(showError);
  return (
    <Sheet controller={controller} title={getText('translation.languagesTitle')}>
      <LanguageChips
        title={getText('translation.sourceLanguage')}
        languages={LANGUAGES}
        value={source}
        onChange={(sourceLang) => saveChoice({ sourceLang })}
      />
      <LanguageChips
        title={getText('translation.targetLanguage')}
        languages={LANGUAGES.filter((language) => language !== source)}
        value={target}
        onChange={(targetLang) => saveChoice({ targetLang })}
      />
      <Button label={getText('common.done')} isDisabled={source === target} onPress={controller.closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
});
