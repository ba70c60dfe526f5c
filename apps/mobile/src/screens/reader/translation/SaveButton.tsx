import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useLocalization, useSession } from '../../../hooks/contexts';
import { useShowError, useShowToast } from '../../../hooks/useToast';
import { saveWord, type SaveWordRequest } from '../../../services/translation/saveWord';
import type { TranslationChoice } from './useTranslationChoice';

interface SaveButtonProps extends Omit<SaveWordRequest, 'interpretation' | 'translation'> {
  choice: TranslationChoice;
  isCompact: boolean;
}

export function SaveButton({ choice, isCompact, ...origin }: SaveButtonProps): ReactNode {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showError = useShowError();
  const { interpretation, savedWord, isSaved } = choice;

  async function saveChoice(): Promise<void> {
    // The user's own translation is not a result of the look-up, and is already stored.
    const translation =
      interpretation.translations.find((candidate) => candidate === choice.translation) ?? null;
    await saveWord(session, { ...origin, interpretation, translation });
    session.dependencies.playHaptic();
    if (isSaved || !savedWord || savedWord.editedTranslation === null) return;
    choice.chooseTranslation(null);
    showToast({ message: getText('translation.editedTranslationKept') });
  }

  return (
    <Button
      label={getText(isSaved ? 'translation.saved' : 'translation.save')}
      variant={isSaved ? 'successTonal' : 'primary'}
      icon={isSaved ? undefined : 'add'}
      isCompact={isCompact}
      onPress={() => void saveChoice().catch(showError)}
    />
  );
}
