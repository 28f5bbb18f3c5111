import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { cardSurface, palette, radius, row, space, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { IconButton } from '../IconButton.js';
import { RingedIcon } from '../RingedIcon.js';
import { Touchable } from '../Touchable.js';
import { LOOP_ACTIONS } from './loopActions.js';

const ACTION_WIDTH = 56;

/** `onAction` is called with 'open', 'menu' or one of the loop actions. */
export function LoopRow({ loop, onAction }) {
  const { t, tenths, day } = useText();
  const swipeable = useRef(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [loop.id]);
  useEffect(() => swipeable.current?.reset(), [loop.id]);
  const details = [
    t('common.seconds', { seconds: tenths(loop.lengthMs / 1000) }),
    t('library.layerCount', { count: loop.layerCount }),
    day(new Date(loop.createdAt)),
  ].join(' · ');

  function choose(action) {
    swipeable.current.close();
    onAction(action, loop);
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped &&
        LOOP_ACTIONS.map(({ action, ...look }) => (
          <IconButton
            key={action}
            label={t(`library.${action}`)}
            style={styles.action}
            onPress={() => choose(action)}
            {...look}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View testID="saved-loop" style={styles.card}>
        <Touchable
          label={`${loop.name}, ${details}`}
          style={styles.main}
          onPress={() => isSwiped || choose('open')}
        >
          <RingedIcon name="play" size={42} />
          <View style={styles.words}>
            <Text style={type.strong} numberOfLines={2}>
              {loop.name}
            </Text>
            <Text style={type.caption}>{details}</Text>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          colour={palette.secondary}
          label={t('library.actions', { name: loop.name })}
          style={styles.menu}
          onPress={() => isSwiped || choose('menu')}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { marginHorizontal: space.md, marginBottom: space.sm },
  card: { ...cardSurface, flexDirection: 'row' },
  main: { ...row, flex: 1, gap: 12, paddingVertical: space.md, paddingLeft: 12 },
  words: { flex: 1, gap: 2 },
  menu: { width: 48 },
  actions: { flexDirection: 'row', width: LOOP_ACTIONS.length * (ACTION_WIDTH + space.xs) },
  action: {
    width: ACTION_WIDTH,
    marginLeft: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
});
