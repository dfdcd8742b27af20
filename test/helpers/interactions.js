import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { advanceTime } from './renderApp';

/** Fires an event, then flushes the writes and reads that it started. */
export async function fireAndFlush(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await advanceTime();
  await advanceTime();
}

export function fireLayout(element, layout) {
  return fireAndFlush(element, 'layout', { nativeEvent: { layout } });
}

export function pressByRole(role, name) {
  return fireAndFlush(screen.getByRole(role, { name }), 'press');
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Presses pressCount times, with no render or completed write between the presses. */
export async function pressRepeatedly(role, name, pressCount) {
  const control = screen.getByRole(role, { name });
  act(() => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(control);
  });
  await advanceTime();
}

export function openTab(name) {
  return pressByRole('tab', name);
}

export function selectOption(name) {
  return pressByRole('radio', name);
}

export function changeText(label, text) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export async function submitText(label, text) {
  await changeText(label, text);
  await fireAndFlush(screen.getByLabelText(label), 'blur');
}

/** Completes an open DateTimeDialog. mode is 'date' or 'time'. */
export async function pickDateTime(mode, date) {
  await fireAndFlush(screen.getByTestId(`${mode}-picker`), 'change', date);
  await pressButton('Set');
}

export async function changeAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Calls the listeners newest first until one returns true, as Android does. */
export async function pressHardwareBack() {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime();
}

function captureListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);
