import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { threadHidden, threadShown } from '../messagesSlice';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState !== 'background';
}

/** Marks the other side's `messages` read while the thread is on screen. */
export function useReadReceipts(thread, messages) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppInForeground) && isFocused;
  const newestUnreadId = messages.find(
    ({ isFromClient, readAt }) => isFromClient !== thread.isClientSide && !readAt,
  )?.id;

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(threadShown(thread.clientId));
    return () => dispatch(threadHidden(thread.clientId));
  }, [dispatch, isVisible, thread]);

  useEffect(() => {
    if (isVisible && newestUnreadId) dispatch(thread.markRead());
  }, [dispatch, isVisible, newestUnreadId, thread]);
}
