import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatTimeOfDay, formatTimeRange } from '../../../lib/timeOfDay';
import { CrewDot } from '../../crews/components/CrewMarks';
import { JOB_TYPES } from '../../jobs/jobTypes';

const MIN_TEXT_WIDTH = 80;
const MIN_ICON_WIDTH = 14;
const MIN_NAME_WIDTH = 40;
const MIN_RANGE_WIDTH = 150;
const LINE_HEIGHT = 17;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

function describeJob(job, crew) {
  const time = formatTimeRange(job.startMinute, job.endMinute);
  const day = formatDate(job.date, undefined, 'EEEE');
  return [job.clientName, JOB_TYPES[job.type].label, day, time, crew?.name ?? 'No crew'].join(', ');
}

/** Shows as much as fits in `frame`; the narrowest blocks are only a coloured bar. */
function BlockContent({ job, crew, frame: { width, height } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon } = JOB_TYPES[job.type];
  const Icon = job.status === 'done' ? CircleCheck : icon;
  const lineCount = Math.floor((height - 8) / LINE_HEIGHT);

  if (width < MIN_ICON_WIDTH) return null;
  if (width < MIN_NAME_WIDTH) return <Icon size={12} color={colors[tone]} />;
  if (width < MIN_TEXT_WIDTH) {
    return (
      <View style={styles.narrowContent}>
        <Icon size={12} color={colors[tone]} />
        {lineCount > 1 && (
          <Text variant="caption" ellipsizeMode="clip" style={styles.firstName} {...TEXT_PROPS}>
            {job.clientName.split(' ')[0]}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <View style={styles.nameLine}>
        <View style={styles.icon}>
          <Icon size={13} color={colors[tone]} />
        </View>
        <Text
          variant="captionStrong"
          style={styles.label}
          {...TEXT_PROPS}
          numberOfLines={lineCount > 3 ? 2 : 1}
        >
          {job.clientName}
        </Text>
      </View>
      {lineCount > 1 && (
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {width >= MIN_RANGE_WIDTH
            ? formatTimeRange(job.startMinute, job.endMinute)
            : formatTimeOfDay(job.startMinute)}
        </Text>
      )}
      {lineCount > 2 && (
        <View style={styles.line}>
          {crew && <CrewDot crew={crew} />}
          <Text variant="caption" color="textSecondary" style={styles.label} {...TEXT_PROPS}>
            {crew?.name ?? 'No crew'}
          </Text>
        </View>
      )}
      {lineCount > 4 && job.address && (
        <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {job.address}
        </Text>
      )}
    </View>
  );
}

export const JobBlock = memo(function JobBlock({ job, crew, frame, isDimmed, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { text, tint, border } = tones[JOB_TYPES[job.type].tone];
  // A narrow block is recognized by its colour, so that is stronger.
  const blockStyle =
    frame.width < MIN_TEXT_WIDTH
      ? [styles.bar, { backgroundColor: border, borderTopColor: text }]
      : [styles.block, { backgroundColor: tint, borderColor: border, borderLeftColor: text }];
  return (
    <Pressable
      role="button"
      aria-label={describeJob(job, crew)}
      onPress={() => onPress(job)}
      style={({ pressed }) => [styles.frame, frame, (pressed || isDimmed) && styles.dimmed]}
    >
      <View style={styles.backing}>
        <View style={blockStyle}>
          <BlockContent job={job} crew={crew} frame={frame} />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { position: 'absolute', paddingHorizontal: 1, paddingVertical: 1 },
  dimmed: { opacity: 0.45 },
  // The dark theme's tints are translucent, and the hour lines must not show through.
  backing: { flex: 1, borderRadius: 6, backgroundColor: colors.surface },
  block: { flex: 1, borderRadius: 6, borderWidth: 1, borderLeftWidth: 3, overflow: 'hidden' },
  bar: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: 3,
    borderTopWidth: 3,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: 6, paddingTop: 3 },
  narrowContent: { alignItems: 'center', maxWidth: '100%', gap: 2 },
  firstName: { maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nameLine: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: LINE_HEIGHT, justifyContent: 'center' },
  label: { flex: 1 },
}));
