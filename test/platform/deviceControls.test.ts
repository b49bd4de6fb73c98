import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { interceptBackButton, keepScreenAwake, playHaptic } from '../../src/platform/deviceControls';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('handles the rejection of a haptic', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const attachHandler = jest.spyOn(rejection, 'catch');
  jest.mocked(notificationAsync).mockReturnValue(rejection);
  playHaptic('error');
  expect(attachHandler).toHaveBeenCalled();
});

it('releases the keep-awake tag that it activated', () => {
  keepScreenAwake()();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(jest.mocked(activateKeepAwakeAsync).mock.calls[0]![0]);
});

it('consumes the back press, so that the navigator does not also go back', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  interceptBackButton(onPress);
  expect(addListener.mock.calls[0]![1]()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});
