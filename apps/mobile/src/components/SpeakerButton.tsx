import type { Language } from '@glosa/domain';
import type { ReactNode } from 'react';
import { useLocalization } from '../hooks/contexts';
import { useSpeakText } from '../hooks/useSpeakText';
import { IconButton } from './IconButton';

export function SpeakerButton({ text, language }: { text: string; language: Language }): ReactNode {
  const { getText } = useLocalization();
  const speakText = useSpeakText();
  return (
    <IconButton
      icon="volume-high"
      iconSize={22}
      color="accent"
      background="accentContainer"
      label={getText('common.pronounce', { text })}
      onPress={() => speakText(text, language)}
    />
  );
}
