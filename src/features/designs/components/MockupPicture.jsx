import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Photo } from '../../../design-system';
import { formatDesignTitle } from '../describeDesign';
import { arrangePair, fitSize } from '../stageLayout';
import { AnimatedMockup } from './AnimatedMockup';
import { BeforeAfterDivider } from './BeforeAfterDivider';
import { PictureTag } from './PictureTag';

const FADE_DURATION_MS = 450;
const DUSK_DURATION_MS = 1800;
const DUSK_OPACITY = 0.6;
const PAIR_GAP = 4;

function FadeIn({ toOpacity = 1, durationMs, style, children }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(toOpacity, { duration: durationMs }));
  }, [opacity, toOpacity, durationMs]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Each render fades in over the one before it, so a restyle never flashes. */
function RenderLayers({ render, previousRender }) {
  const getMediaUrl = useMediaUrl();
  const isFocused = useIsFocused();

  return (
    <>
      {previousRender && (
        <Image
          source={{ uri: getMediaUrl(previousRender.mockup.url) }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      <FadeIn key={render.id} durationMs={FADE_DURATION_MS}>
        <AnimatedMockup
          mockup={render.mockup}
          frames={render.frames}
          timing={render.timing}
          animation={render.scene.animation}
          isPaused={!isFocused}
          label={`Mockup: ${formatDesignTitle(render.scene)}`}
          style={StyleSheet.absoluteFill}
        />
      </FadeIn>
    </>
  );
}

/** The photo, or its `render`, fitted into `area`. `comparison` is 'divider', 'pair' or 'none'. */
export function MockupPicture({ photo, render, previousRender, comparison, isGenerating, area }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const size = fitSize(photo, area);
  const original = (
    <Photo
      uri={getMediaUrl(photo.url)}
      label="House photo"
      radius={0}
      style={StyleSheet.absoluteFill}
    />
  );

  if (!render) {
    return (
      <View style={size}>
        {original}
        {isGenerating && (
          <FadeIn toOpacity={DUSK_OPACITY} durationMs={DUSK_DURATION_MS} style={styles.dusk} />
        )}
      </View>
    );
  }

  const layers = <RenderLayers render={render} previousRender={previousRender} />;
  if (comparison === 'none') return <View style={size}>{layers}</View>;
  if (comparison === 'divider') {
    return (
      <BeforeAfterDivider photo={photo} {...size}>
        {layers}
      </BeforeAfterDivider>
    );
  }

  const pair = arrangePair(photo, area, PAIR_GAP);
  return (
    <View style={{ flexDirection: pair.flexDirection, gap: PAIR_GAP }}>
      <View style={pair.size}>
        {original}
        <PictureTag label="Before" style={styles.tag} />
      </View>
      <View style={pair.size}>
        {layers}
        <PictureTag label="After" style={styles.tag} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  dusk: { backgroundColor: colors.nightStart },
  tag: { left: spacing.sm },
}));
