import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import {
  createThemedStyles,
  EmptyView,
  ErrorView,
  Notice,
  Skeleton,
  useBottomInset,
  usePlatformViews,
  useTheme,
} from '../../../design-system';
import { useReadReceipts } from '../hooks/useReadReceipts';
import { createMessageRows } from '../messageRows';
import { selectOutbox } from '../messagesSlice';
import { MessageColumn } from './Bubble';
import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

const SKELETON_WIDTHS = ['62%', '48%', '74%', '40%'];

function ThreadPlaceholder({ messages, empty }) {
  const styles = useStyles();
  if (messages.isLoading) {
    return (
      <View role="progressbar" aria-label="Loading" style={[styles.content, styles.skeleton]}>
        {SKELETON_WIDTHS.map((width, index) => (
          <MessageColumn key={width} isOwn={index % 2 === 1}>
            <Skeleton width={width} height={44} radius={20} />
          </MessageColumn>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.centered}>
      {messages.error ? (
        <ErrorView error={messages.error} onRetry={messages.onRetry} />
      ) : (
        <EmptyView {...empty} />
      )}
    </View>
  );
}

function MessageList({ thread, empty }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const listRef = useRef(null);
  const messages = usePagedQuery(thread.listEndpoint, thread.listArgs);
  const outbox = useSelector(selectOutbox).filter(({ clientId }) => clientId === thread.clientId);
  const newestOutgoingId = outbox[0]?.id;
  const rows = [
    ...outbox.map((entry) => ({ id: entry.id, entry })),
    ...createMessageRows(messages.items, { isClientSide: thread.isClientSide, timeZone }),
  ];
  useReadReceipts(thread, messages.items);

  useEffect(() => {
    if (newestOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOutgoingId]);

  if (rows.length === 0) return <ThreadPlaceholder messages={messages} empty={empty} />;
  return (
    <>
      {messages.error && (
        <View style={styles.content}>
          <Notice
            tone="warning"
            title="New messages may be missing"
            message={messages.error.message}
            action={{ label: 'Retry', onPress: messages.onRetry }}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={({ item }) =>
          item.entry ? (
            <OutgoingRow entry={item.entry} thread={thread} />
          ) : (
            <MessageRow row={item} thread={thread} />
          )
        }
        ListFooterComponent={
          messages.isLoadingMore ? (
            <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />
          ) : null
        }
        onEndReached={messages.onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.fill}
      />
    </>
  );
}

/** A thread's messages above its composer. `thread` comes from threads.js and must be memoized. */
export function Conversation({ thread, empty, AttachSheet }) {
  const styles = useStyles();
  const { KeyboardAvoidingView } = usePlatformViews();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the composer's padding for the home indicator.
      keyboardVerticalOffset={-bottomInset}
      style={styles.conversation}
    >
      <MessageList thread={thread} empty={empty} />
      <Composer thread={thread} AttachSheet={AttachSheet} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  conversation: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  fill: { flex: 1 },
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingBottom: spacing.lg },
  centered: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
}));
