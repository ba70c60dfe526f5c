import { getWordTranslation, MAX_NOTE_LENGTH, MAX_TRANSLATION_LENGTH, type SavedWord } from '@glosa/domain';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ContextQuote } from '../../components/ContextQuote';
import { Headword } from '../../components/Headword';
import { Icon } from '../../components/Icon';
import { ScreenScrollView } from '../../components/Screen';
import { SpeakerButton } from '../../components/SpeakerButton';
import { TextField } from '../../components/TextField';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecord } from '../../hooks/useRecords';
import { formatGrammar, formatLanguagePair, joinDetails } from '../../locales/formatWord';
import { formatSavedDate } from '../../locales/formatWordDate';
import { splitContext } from '../../services/dictionary/contextSegments';
import { setWordNote, setWordTranslation } from '../../services/dictionary/editWord';
import { hasTranslation } from '../../services/dictionary/reviewDeck';
import { SPACING } from '../../theme/tokens';
import { SourceBookRow } from './SourceBookRow';
import { useAutosavedText } from './useAutosavedText';

const MAX_SINGLE_LINE_LENGTH = 28;

function WordHeading({ word }: { word: SavedWord }): ReactNode {
  const { getText } = useLocalization();
  const { text, grammar, sourceLang, targetLang } = word;
  return (
    <View style={styles.heading}>
      <View style={styles.headingTexts}>
        <Headword text={text} />
        <AppText variant="label" color="textMuted">
          {joinDetails([
            grammar && formatGrammar(grammar, sourceLang, getText),
            formatLanguagePair({ source: sourceLang, target: targetLang }),
          ])}
        </AppText>
      </View>
      <SpeakerButton text={text} language={sourceLang} />
    </View>
  );
}

function WordContext({ word }: { word: SavedWord }): ReactNode {
  const { getText } = useLocalization();
  const book = useRecord('book', word.bookId);
  if (word.context === '' && !book) return null;
  return (
    <View style={styles.section}>
      <AppText variant="labelStrong" color="textMuted">
        {getText('dictionary.detail.context')}
      </AppText>
      <Card style={styles.contextCard}>
        {word.context !== '' && <ContextQuote segments={splitContext(word)} />}
        {book && <SourceBookRow book={book} locator={word.positionLocator} />}
      </Card>
    </View>
  );
}

export function WordEditor({ word, onDelete }: { word: SavedWord; onDelete: () => void }): ReactNode {
  const session = useSession();
  const localization = useLocalization();
  const { getText } = localization;
  const now = useCurrentTime();
  const translationProps = useAutosavedText(getWordTranslation(word), (text) =>
    setWordTranslation(session, word.id, text),
  );
  const noteProps = useAutosavedText(word.note, (text) => setWordNote(session, word.id, text));
  // Decided once, because switching `multiline` replaces the native input and drops its focus.
  const [isTranslationMultiline] = useState(getWordTranslation(word).length > MAX_SINGLE_LINE_LENGTH);
  const scrollViewRef = useRef<ScrollView>(null);
  const translationInputRef = useRef<TextInput>(null);
  const noteInputRef = useRef<TextInput>(null);
  const noteOffsetRef = useRef(0);

  /** The keyboard shortens the scroll view, which would leave the note below its edge. */
  function scrollToFocusedNote(): void {
    if (noteInputRef.current?.isFocused()) scrollViewRef.current?.scrollTo({ y: noteOffsetRef.current });
  }

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedNote}
      contentContainerStyle={styles.content}
    >
      <WordHeading word={word} />
      <View style={styles.section}>
        <TextField
          {...translationProps}
          ref={translationInputRef}
          isLabelVisible
          label={getText('dictionary.detail.translation')}
          placeholder={word.translation || getText('dictionary.detail.addTranslation')}
          maxLength={MAX_TRANSLATION_LENGTH}
          autoCapitalize="none"
          enterKeyHint="done"
          multiline={isTranslationMultiline}
          submitBehavior="blurAndSubmit"
          accessory={
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => translationInputRef.current?.focus()}
              style={styles.editIcon}
            >
              <Icon name="pencil" size={18} color="textMuted" />
            </Pressable>
          }
        />
        {word.lookupStatus === 'pending' && !hasTranslation(word) && (
          <AppText variant="caption" color="textMuted">
            {getText('dictionary.translationPending')}
          </AppText>
        )}
      </View>
      <WordContext word={word} />
      <View
        onLayout={({ nativeEvent }) => (noteOffsetRef.current = nativeEvent.layout.y)}
        style={styles.section}
      >
        <TextField
          {...noteProps}
          ref={noteInputRef}
          isLabelVisible
          multiline
          label={getText('dictionary.detail.note')}
          placeholder={getText('dictionary.detail.addNote')}
          maxLength={MAX_NOTE_LENGTH}
        />
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            formatSavedDate(word.createdAt, now, localization),
            word.reviewCount > 0 && getText('dictionary.detail.reviewCount', { count: word.reviewCount }),
          ])}
        </AppText>
      </View>
      <Button
        variant="dangerTonal"
        icon="trash-outline"
        label={getText('common.delete')}
        onPress={onDelete}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  headingTexts: { flex: 1 },
  section: { gap: SPACING.sm },
  contextCard: { gap: SPACING.md },
  editIcon: { padding: 13 },
});
