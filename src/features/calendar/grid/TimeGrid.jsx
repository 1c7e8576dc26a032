import { useCallback, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, ScrollContent, useTheme } from '../../../design-system';
import { DropPreview, GridLines, HourLabels, NowLine } from './gridParts';
import { JobBlock } from './JobBlock';
import { GRID_RIGHT_MARGIN, GUTTER_WIDTH, layOutGrid } from './layout';
import { useGridDrag } from './useGridDrag';

const DAY_SCALE = { hourHeight: 60, minLaneWidth: 96 };
// The week always fits the screen, because the week strip heads its columns.
const WEEK_SCALE = { hourHeight: 44, minLaneWidth: 0 };

/** One column per date. `onMoveJob(movedJob)` returns a promise. */
export function TimeGrid({ dates, jobsByDate, crewsById, onOpenJob, onMoveJob, onRefresh }) {
  const styles = useStyles();
  const { contentColumn } = useTheme();
  const screenWidth = Math.min(useWindowDimensions().width, contentColumn.maxWidth);
  const grid = useMemo(
    () =>
      layOutGrid({
        dates,
        jobsByDate,
        availableWidth: screenWidth - GUTTER_WIDTH - GRID_RIGHT_MARGIN,
        ...(dates.length === 1 ? DAY_SCALE : WEEK_SCALE),
      }),
    [dates, jobsByDate, screenWidth],
  );
  const { gesture, movedJob, scrollProps } = useGridDrag(grid, onMoveJob);
  const isDragging = movedJob !== null;
  // A browser reports a press at the end of a drag too.
  const openJob = useCallback((job) => isDragging || onOpenJob(job), [isDragging, onOpenJob]);

  return (
    <ScrollContent
      {...scrollProps}
      padded={false}
      tabIndex={0}
      onRefresh={onRefresh}
      style={styles.scroll}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <HourLabels grid={grid} />
        <ScrollView horizontal bounces={false} scrollEnabled={!isDragging}>
          <GestureDetector gesture={gesture} touchAction="manipulation">
            <View collapsable={false} style={{ width: grid.width, height: grid.height }}>
              <GridLines grid={grid} />
              {grid.blocks.map(({ job, frame }) => (
                <JobBlock
                  key={job.id}
                  job={job}
                  crew={crewsById[job.crewId]}
                  frame={frame}
                  isDimmed={job.id === movedJob?.id}
                  onPress={openJob}
                />
              ))}
              <NowLine grid={grid} />
              {movedJob && <DropPreview grid={grid} job={movedJob} />}
            </View>
          </GestureDetector>
        </ScrollView>
      </View>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scroll: { backgroundColor: colors.surface },
  content: { paddingTop: spacing.lg, paddingBottom: 88 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
}));
