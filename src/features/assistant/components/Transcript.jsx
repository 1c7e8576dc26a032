import { memo, useRef } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { createThemedStyles, Notice, Text, useTheme } from '../../../design-system';
import { Bubble, MessageColumn } from '../../messages/components/Bubble';
import { requestAnswer } from '../assistantThunks';
import { AnswerSection } from './AnswerSection';

function Reply({ exchange: { answer, error }, isNewest }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { colors } = useTheme();

  if (answer) {
    return answer.sections.map((section, index) => <AnswerSection key={index} section={section} />);
  }
  if (error) {
    const retry = { label: 'Retry', onPress: () => dispatch(requestAnswer()) };
    const tone = error.code === 'offline' ? 'warning' : 'danger';
    return <Notice tone={tone} message={error.message} action={isNewest ? retry : undefined} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Looking that up" style={styles.pending}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="textSecondary">Looking that up…</Text>
    </View>
  );
}

const MemoizedReply = memo(Reply);

/** The questions and answers. A new answer is scrolled to its start, so that it reads downward. */
export function Transcript({ exchanges }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const scrolledExchangeRef = useRef(null);

  function scrollToExchange(exchange, { y }) {
    // A later layout of the same exchange, as after "Show more", keeps the scroll position.
    if (scrolledExchangeRef.current === exchange) return;
    scrolledExchangeRef.current = exchange;
    // The scroll view has its new content size one frame after this layout.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="log"
      aria-label="Chat"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {exchanges.map((exchange, index) => {
        const isNewest = index === exchanges.length - 1;
        return (
          <View
            key={exchange.id}
            onLayout={({ nativeEvent }) =>
              isNewest && scrollToExchange(exchange, nativeEvent.layout)
            }
            style={styles.exchange}
          >
            <MessageColumn isOwn>
              <Bubble text={exchange.message} isOwn />
            </MessageColumn>
            <View aria-live="polite" style={styles.reply}>
              <MemoizedReply exchange={exchange} isNewest={isNewest} />
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ contentColumn, sizes, spacing }) => ({
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  exchange: { gap: spacing.md, paddingTop: spacing.md },
  reply: { gap: spacing.md },
  pending: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));
