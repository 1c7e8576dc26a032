import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { createTiming } from '../animation';
import { Card } from '../components/Card';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

const FORM_LABEL_WIDTHS = ['30%', '20%', '40%', '25%'];

// One cycle fades out and back in. The native driver can loop a timing, but not a sequence.
const PULSE_TIMING = { toValue: 1, duration: 1600, easing: Easing.linear };
const PULSE_OPACITY = {
  inputRange: [0, 0.5, 1],
  outputRange: [1, 0.45, 1],
};

function usePulseOpacity() {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(createTiming(progress, PULSE_TIMING));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return progress.interpolate(PULSE_OPACITY);
}

export function Skeleton({ width = '100%', height = 14, radius, style }) {
  const { colors, radii } = useTheme();
  const opacity = usePulseOpacity();
  const blockStyle = {
    width,
    height,
    borderRadius: radius ?? radii.small,
    backgroundColor: colors.track,
  };
  return <Animated.View style={[blockStyle, { opacity }, style]} />;
}

/** Announces its `Skeleton` children as one loading element. */
export function LoadingRegion({ children, style }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </View>
  );
}

function SkeletonCards({ count }) {
  const styles = useStyles();
  const { radii } = useTheme();
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={styles.card}>
      <Skeleton width={56} height={56} radius={radii.control} />
      <View style={styles.lines}>
        <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
        <Skeleton width="85%" height={10} />
        <Skeleton width="35%" height={10} />
      </View>
    </Card>
  ));
}

/** Has no padding of its own, so it can replace a list inside padded content. */
export function ListSkeleton({ rowCount = 6, style }) {
  const styles = useStyles();
  return (
    <LoadingRegion style={[styles.list, style]}>
      <SkeletonCards count={rowCount} />
    </LoadingRegion>
  );
}

/** Replaces a screen's whole ScrollContent. */
export function DetailSkeleton({ style }) {
  const styles = useStyles();
  return (
    <LoadingRegion style={[styles.list, styles.detail, style]}>
      <View style={styles.hero}>
        <Skeleton width={72} height={72} radius={36} />
        <Skeleton width="55%" height={22} />
        <Skeleton width="35%" />
      </View>
      <SkeletonCards count={3} />
    </LoadingRegion>
  );
}

/** Like `DetailSkeleton`, for a screen that starts with a house picture or a summary card. */
export function CoverSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <LoadingRegion style={[styles.list, styles.detail]}>
      <Skeleton height={180} radius={radii.card} />
      <Skeleton width="55%" height={22} />
      <SkeletonCards count={3} />
    </LoadingRegion>
  );
}

/** Replaces a row of four `QuickAction`s. */
export function QuickActionsSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <View style={styles.actions}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.action}>
          <Skeleton width={48} height={48} radius={radii.card} />
          <Skeleton width={44} height={10} />
        </View>
      ))}
    </View>
  );
}

/** Like `DetailSkeleton`, for a house picture above a headline and quick actions. */
export function HeroSkeleton({ isCentered = false }) {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <LoadingRegion style={[styles.form, styles.detail]}>
      <Skeleton height="auto" radius={radii.card} style={styles.picture} />
      <View style={[styles.field, isCentered && styles.centered]}>
        <Skeleton width="50%" height={24} />
        <Skeleton width="35%" />
      </View>
      <QuickActionsSkeleton />
      <SkeletonCards count={2} />
    </LoadingRegion>
  );
}

/** Replaces a screen's whole FormContent. */
export function FormSkeleton() {
  const styles = useStyles();
  const { radii, sizes } = useTheme();
  return (
    <LoadingRegion style={[styles.form, styles.detail]}>
      {FORM_LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.field}>
          <Skeleton width={width} height={12} />
          <Skeleton height={sizes.field} radius={radii.control} />
        </View>
      ))}
    </LoadingRegion>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  form: { gap: spacing.lg },
  field: { gap: spacing.sm },
  detail: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.sm },
  picture: { aspectRatio: 2 },
  centered: { alignItems: 'center' },
  actions: { flexDirection: 'row', paddingVertical: spacing.xs },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm },
  hero: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.lg },
}));
