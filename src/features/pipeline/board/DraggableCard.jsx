import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Card, createThemedStyles, IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { CardContent } from './CardContent';

const LONG_PRESS_MS = 300;

/** `drag` is the result of `useBoardDrag`. */
export function DraggableCard({ opportunity, drag, onPressMove }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { startDrag, updateDrag, endDrag } = drag.handlers;
  const isDragged = drag.draggedOpportunity?.id === opportunity.id;
  // A browser reports a press after a drag too, so each touch records whether it was a drag.
  const wasDragged = useSharedValue(false);

  const dragGesture = Gesture.Pan()
    .enabled(drag.draggedOpportunity === null || isDragged)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(() => wasDragged.set(false))
    .onStart((event) => {
      wasDragged.set(true);
      startDrag(opportunity, event);
    })
    .onUpdate((event) => updateDrag(event))
    .onEnd((_event, isSuccessful) => endDrag(isSuccessful));

  // A colleague's move can remove this card during a drag, and its gesture then never ends.
  const cancelDrag = useEffectEvent(() => isDragged && endDrag(false));
  useEffect(() => () => cancelDrag(), []);

  function openOpportunity() {
    if (wasDragged.get()) return;
    navigation.navigate(ROUTES.OpportunityDetail, { opportunityId: opportunity.id });
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={isDragged && styles.dragged}>
        <Card padded={false} onPress={openOpportunity} style={styles.card}>
          <CardContent opportunity={opportunity} />
        </Card>
        <IconButton
          icon={ArrowRightLeft}
          label={`Move ${opportunity.client.name}`}
          variant="plain"
          color="textTertiary"
          onPress={() => onPressMove(opportunity)}
          style={styles.moveButton}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surfaceRaised },
  dragged: { opacity: 0.35 },
  moveButton: { position: 'absolute', top: 2, right: 2 },
}));
