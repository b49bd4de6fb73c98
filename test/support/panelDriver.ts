import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ProjectDocument } from '../../src/domain/model/document';
import { getPanelGeometry } from '../../src/ui/screens/panelDetail/panelGeometry';
import { flushUpdates, launchProject, openTab, pressButton } from './appDriver';

// Jest runs no layout, so the stage and the enclosure start at the top of the window and the tray at its bottom.

export interface Point {
  x: number;
  y: number;
}

const SETTLE_DURATION_MS = 300;

export async function openPanel(name = 'Main Panel') {
  await openTab('Panels');
  await pressButton(new RegExp(`^${name}, .* slots used`));
}

/** Launches the app with `document` stored, and opens the Panel detail of "Main Panel". */
export async function launchPanel(document: ProjectDocument) {
  const app = await launchProject(document);
  await openPanel();
  return app;
}

export function getTrayPoint(): Point {
  return { x: 80, y: Dimensions.get('window').height + 80 };
}

/** Returns the window position of the center of a slot or breaker in an upright panel. */
export function getGridPoint(name: string | RegExp): Point {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByRole('button', { name }).props.style);
  const window = Dimensions.get('window');
  const geometry = getPanelGeometry({ slotCount: 2, isInverted: false }, window.width, window.fontScale);
  return { x: geometry.enclosureLeft + left + width / 2, y: geometry.gridTopInset + top + height / 2 };
}

/** Emits the native events of a pan one at a time; `fireGestureHandler` can only emit a whole gesture. */
export async function liftBreaker(breakerId: string, startPoint: Point) {
  const { handlerTag } = getByGestureTestId(`drag-${breakerId}`);
  let point = startPoint;

  async function emitEvent(state: State, oldState?: State) {
    const event = { handlerTag, state, absoluteX: point.x, absoluteY: point.y };
    await act(async () => {
      if (oldState === undefined) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
      else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState });
    });
    await flushUpdates();
  }

  async function finishGesture(state: State) {
    await emitEvent(state, State.ACTIVE);
    await flushUpdates(SETTLE_DURATION_MS);
  }

  await emitEvent(State.BEGAN, State.UNDETERMINED);
  await emitEvent(State.ACTIVE, State.BEGAN);
  return {
    moveTo(nextPoint: Point) {
      point = nextPoint;
      return emitEvent(State.ACTIVE);
    },
    release: () => finishGesture(State.END),
    cancel: () => finishGesture(State.CANCELLED),
  };
}

export async function dragBreaker(breakerId: string, startPoint: Point, endPoint: Point) {
  const finger = await liftBreaker(breakerId, startPoint);
  await finger.moveTo(endPoint);
  await finger.release();
}
