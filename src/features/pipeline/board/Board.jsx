import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card, createThemedStyles } from '../../../design-system';
import { MoveSheets } from '../components/MoveSheets';
import { useStageMove } from '../hooks/useStageMove';
import { getStageIndex, STAGES } from '../stages';
import { BoardColumn } from './BoardColumn';
import { CardContent } from './CardContent';
import {
  BOARD_PADDING,
  calculateLayout,
  COLUMN_GAP,
  COLUMN_PADDING,
  findColumnIndex,
} from './geometry';
import { StageSwitcher } from './StageSwitcher';
import { useBoardDrag } from './useBoardDrag';

/** Scrolls to the column of `requestedStage`, and then calls `onStageShown`. */
export function Board({ width, totals, requestedStage, onStageShown, onRefresh }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const layout = calculateLayout(width, STAGES.length);
  const scrollRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [hasContentSize, setHasContentSize] = useState(false);
  const { requestMove, openStageSheet, sheetProps } = useStageMove();

  function scrollToColumn(index, animated = !isMotionReduced) {
    const x = Math.min(index * layout.columnInterval, layout.maxScrollX);
    scrollRef.current.scrollTo({ x, animated });
  }

  function dropCard(opportunity, index) {
    scrollToColumn(index);
    requestMove(opportunity, STAGES[index].value);
  }

  const drag = useBoardDrag({ layout, scrollRef, scrollX, onDrop: dropCard });
  const { boardRef, draggedOpportunity, targetIndex, overlayStyle } = drag;

  useAnimatedReaction(
    () => findColumnIndex(scrollX.get() + layout.columnWidth / 2, layout),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setVisibleIndex, index);
    },
  );

  const showStage = useEffectEvent((stage) => {
    scrollToColumn(getStageIndex(stage), false);
    onStageShown();
  });
  useEffect(() => {
    if (requestedStage && hasContentSize) showStage(requestedStage);
  }, [requestedStage, hasContentSize]);

  return (
    <>
      <StageSwitcher
        totals={totals}
        selectedIndex={targetIndex ?? visibleIndex}
        onSelect={scrollToColumn}
      />
      <View ref={boardRef} collapsable={false} style={styles.board}>
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          decelerationRate="fast"
          disableIntervalMomentum
          snapToInterval={layout.columnInterval}
          onScroll={handleScroll}
          onContentSizeChange={() => setHasContentSize(true)}
          contentContainerStyle={styles.columns}
        >
          {STAGES.map((stage, index) => (
            <BoardColumn
              key={stage.value}
              stage={stage}
              total={totals[stage.value]}
              width={layout.columnWidth}
              isTarget={index === targetIndex}
              drag={drag}
              onPressMove={openStageSheet}
              onRefresh={onRefresh}
            />
          ))}
        </Animated.ScrollView>
        <Animated.View
          aria-hidden
          style={[styles.overlay, { width: layout.columnWidth - 2 * COLUMN_PADDING }, overlayStyle]}
        >
          {draggedOpportunity && (
            <Card testID="dragged-card" padded={false} style={styles.draggedCard}>
              <CardContent opportunity={draggedOpportunity} />
            </Card>
          )}
        </Animated.View>
      </View>
      <MoveSheets {...sheetProps} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING, paddingVertical: spacing.md },
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  draggedCard: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
