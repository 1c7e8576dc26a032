import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { QueryView } from '../../../api/QueryView';
import {
  createThemedStyles,
  EmptyView,
  ScrollListSkeleton,
  MenuGroup,
  MenuRow,
  Notice,
  Text,
} from '../../../design-system';
import { askQuestion } from '../assistantThunks';

/** The empty chat. `query` is the result of `useGetAssistantQuery`. */
export function Welcome({ query }) {
  const styles = useStyles();
  const dispatch = useDispatch();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      <QueryView query={query} skeleton={<ScrollListSkeleton rowCount={5} />}>
        {({ suggestions, isModelConnected }) => (
          <View style={styles.content}>
            <EmptyView
              icon={WandSparkles}
              title="What do you need to know?"
              message={
                isModelConnected
                  ? 'Ask about jobs, clients, money or stock, or have an estimate drafted.'
                  : 'Get quick answers about jobs, money and stock.'
              }
              style={styles.introduction}
            />
            <MenuGroup title="Try asking">
              {suggestions.map((question) => (
                <MenuRow
                  key={question}
                  icon={MessageCircleQuestionMark}
                  title={question}
                  onPress={() => dispatch(askQuestion(question))}
                />
              ))}
            </MenuGroup>
            {!isModelConnected && (
              <Notice message="To ask in your own words, an admin must connect a language model." />
            )}
            <Text variant="caption" color="textTertiary" align="center">
              The assistant only reads. It never sends, charges or saves.
            </Text>
          </View>
        )}
      </QueryView>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  fill: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  introduction: { paddingVertical: spacing.sm, paddingHorizontal: 0 },
}));
