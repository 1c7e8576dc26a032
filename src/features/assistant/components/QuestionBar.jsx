import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Keyboard, ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Chip,
  createThemedStyles,
  IconButton,
  TextField,
  useBottomInset,
} from '../../../design-system';
import { draftChanged, selectDraft, selectIsAnswerPending } from '../assistantSlice';
import { askQuestion } from '../assistantThunks';

// The server's limit.
const MAX_QUESTION_LENGTH = 1000;

export function QuestionBar({ suggestions }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const bottomInset = useBottomInset();
  const draft = useSelector(selectDraft);
  const isAnswerPending = useSelector(selectIsAnswerPending);
  const canSubmit = draft.trim() !== '' && !isAnswerPending;

  function submitQuestion(question) {
    // The keyboard would cover the answer's cards.
    Keyboard.dismiss();
    dispatch(askQuestion(question));
  }

  function submitDraft() {
    if (!canSubmit) return;
    submitQuestion(draft.trim());
    dispatch(draftChanged(''));
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.column}>
        {suggestions && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            {suggestions.map((question) => (
              <Chip
                key={question}
                label={question}
                disabled={isAnswerPending}
                onPress={() => submitQuestion(question)}
              />
            ))}
          </ScrollView>
        )}
        <View style={styles.controls}>
          <TextField
            aria-label="Question"
            placeholder="Ask about your business"
            enterKeyHint="send"
            maxLength={MAX_QUESTION_LENGTH}
            value={draft}
            onChangeText={(text) => dispatch(draftChanged(text))}
            onSubmitEditing={submitDraft}
            style={styles.field}
          />
          <IconButton
            icon={ArrowUp}
            variant="filled"
            label="Ask"
            disabled={!canSubmit}
            onPress={submitDraft}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  column: { ...contentColumn, gap: spacing.xs, paddingVertical: spacing.sm },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  field: { flex: 1 },
}));
