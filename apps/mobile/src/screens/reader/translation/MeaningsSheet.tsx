import type { Language } from '@glosa/domain';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { useLocalization } from '../../../hooks/contexts';
import type { SheetController } from '../../../hooks/useSheet';
import { formatGrammar } from '../../../locales/formatWord';
import type { Interpretation } from '../../../services/translation/interpretation';
import type { TranslationChoice } from './useTranslationChoice';

const PREVIEWED_TRANSLATION_COUNT = 3;

interface MeaningsSheetProps {
  controller: SheetController;
  language: Language;
  interpretations: Interpretation[];
  choice: TranslationChoice;
}

export function MeaningsSheet({
  controller,
  language,
  interpretations,
  choice,
}: MeaningsSheetProps): ReactNode {
  const { getText } = useLocalization();
  return (
    <OptionSheet
      controller={controller}
      title={getText('translation.meaningsTitle')}
      options={interpretations.map(({ translations, grammar }, index) => ({
        value: index,
        label: translations.slice(0, PREVIEWED_TRANSLATION_COUNT).join(', '),
        description: grammar ? formatGrammar(grammar, language, getText) : getText('translation.wordByWord'),
      }))}
      value={interpretations.indexOf(choice.interpretation)}
      onChange={(index) => choice.chooseInterpretation(interpretations[index] ?? choice.interpretation)}
    />
  );
}
