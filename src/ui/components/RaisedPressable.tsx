import type { JSX, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors } from '../theme/colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, RAISED_EDGE_HEIGHT } from '../theme/metrics';

export const RAISED_TONES = {
  neutral: { face: 'surfaceRaised', edge: 'surfaceEdge', content: 'text' },
  primary: { face: 'primary', edge: 'primaryEdge', content: 'text' },
  selected: { face: 'selected', edge: 'selectedEdge', content: 'textOnLight' },
  success: { face: 'success', edge: 'successEdge', content: 'textOnLight' },
  danger: { face: 'danger', edge: 'dangerEdge', content: 'text' },
} as const;

export type RaisedTone = keyof typeof RAISED_TONES;

interface RaisedPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  readonly tone?: RaisedTone;
  readonly style?: StyleProp<ViewStyle>;
  readonly faceStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A control with a darker lower edge, onto which its face sinks while it is pressed. */
export function RaisedPressable({
  tone = 'neutral',
  style,
  faceStyle,
  children,
  ...props
}: RaisedPressableProps): JSX.Element {
  const { face, edge } = RAISED_TONES[tone];
  return (
    <Pressable role="button" {...props} style={[styles.container, props.disabled && styles.disabled, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
          <View
            style={[styles.face, { backgroundColor: colors[face] }, faceStyle, pressed && styles.pressedFace]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: RAISED_EDGE_HEIGHT },
  disabled: { opacity: DISABLED_OPACITY },
  edge: {
    position: 'absolute',
    top: RAISED_EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.control,
  },
  face: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - RAISED_EDGE_HEIGHT,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedFace: { transform: [{ translateY: RAISED_EDGE_HEIGHT - 1 }] },
});
