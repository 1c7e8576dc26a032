import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  DarkThemeScope,
  IconButton,
  QuickAction,
  Screen,
  Text,
} from '../../../design-system';
import { MediaPhoto } from './MediaPhoto';

function ViewerContent({ photos, initialIndex, getActions, onClose, PhotoComponent = MediaPhoto }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  // Overscroll, or another user's removal of a photo, can put the scroll position out of range.
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  function showPhoto(nextIndex) {
    listRef.current.scrollToIndex({ index: nextIndex });
  }

  function runAction(action) {
    // Sheets and toasts would be hidden behind the modal.
    onClose();
    action.onPress();
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <View style={styles.header}>
        <IconButton icon={X} label="Close photo" onPress={onClose} />
        <Text variant="subheading" tabular style={styles.position}>
          {`${index + 1} of ${photos.length}`}
        </Text>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )}
      </View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index: itemIndex }) => (
          <PhotoComponent
            photo={item}
            label={`Photo ${itemIndex + 1}`}
            resizeMode="contain"
            radius={0}
            style={[styles.photo, { width, height: pageHeight }]}
          />
        )}
        style={styles.pages}
      />
      <View style={styles.actions}>
        {getActions(photos[index]).map((action) => (
          <QuickAction key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </View>
    </Screen>
  );
}

/**
 * Full-screen pager, open while mounted. `getActions(photo)` returns QuickAction props.
 * `PhotoComponent` replaces MediaPhoto for `photos` that are not media objects.
 */
export function PhotoViewer(props) {
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      {/* The modal covers the offline banner, below which the inherited top inset is 0. */}
      <SafeAreaProvider>
        <DarkThemeScope>
          <ViewerContent {...props} />
        </DarkThemeScope>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  position: { flex: 1, marginLeft: spacing.xs },
  pages: { flex: 1 },
  photo: { backgroundColor: 'transparent' },
  actions: { ...contentColumn, flexDirection: 'row', padding: spacing.lg },
}));
