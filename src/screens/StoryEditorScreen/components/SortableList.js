import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { theme } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';

const SPRING_CONFIG = theme.spring;
const DRAGGED_SCALE = 1.03;

function SortableRow({ id, index, displayedIds, rowHeight, renderRow, onMove }) {
  const { haptics } = useServices();
  const dragTop = useSharedValue(null);
  const playImpact = () => haptics.playImpact();

  const dragGesture = Gesture.Pan()
    // Activating at the first movement takes the touch before the scroll view can.
    .minDistance(0)
    .onStart(() => scheduleOnRN(playImpact))
    .onUpdate(({ translationY }) => {
      const otherIds = displayedIds.get().filter((otherId) => otherId !== id);
      dragTop.set(clamp(index * rowHeight + translationY, 0, otherIds.length * rowHeight));
      const targetIndex = Math.round(dragTop.get() / rowHeight);
      if (displayedIds.get()[targetIndex] === id) return;
      displayedIds.set([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
      scheduleOnRN(playImpact);
    })
    .onEnd(() => {
      dragTop.set(null);
      const targetIndex = displayedIds.get().indexOf(id);
      if (targetIndex !== index) scheduleOnRN(onMove, index, targetIndex);
    });

  const positionStyle = useAnimatedStyle(() => {
    const isDragged = dragTop.get() !== null;
    // A new row renders once before `displayedIds` has its id.
    const displayedIndex = displayedIds.get().includes(id) ? displayedIds.get().indexOf(id) : index;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? dragTop.get() : withSpring(displayedIndex * rowHeight, SPRING_CONFIG) },
        { scale: withSpring(isDragged ? DRAGGED_SCALE : 1, SPRING_CONFIG) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, positionStyle]}>
      {renderRow(index, dragGesture)}
    </Animated.View>
  );
}

/**
 * Rows of equal height that a drag reorders. `renderRow(index, dragGesture)` attaches the gesture to the row's handle,
 * and `onMove(index, targetIndex)` runs at the drop. `ids` must keep its identity while it is unchanged.
 */
export function SortableList({ ids, rowHeight, renderRow, onMove }) {
  const displayedIds = useSharedValue(ids);
  useEffect(() => displayedIds.set(ids), [displayedIds, ids]);
  const rowProps = { displayedIds, rowHeight, renderRow, onMove };
  return (
    <View style={{ height: ids.length * rowHeight }}>
      {ids.map((id, index) => (
        <SortableRow key={id} id={id} index={index} {...rowProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', top: 0, left: 0, right: 0 } });
