import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Root } from '@/app/Root';
import type { MatchFacts } from '@/services/rules/model';
import { clubOf, storedValues } from '../samples';
import { boxOf } from './layout';
import { pointIn, touch } from './touch';
import { settle, wait } from './window';

export const EVEN_HIDDEN = { includeHiddenElements: true };

/** Longer than any double tap. */
const BETWEEN_TAPS_MS = 550;

export const find = (testId: string | RegExp) => screen.findByTestId(testId);
export const findText = (text: string | RegExp) => screen.findByText(text);

/** Opens the app on these stored values, or on what it stored before. */
export async function launch(values?: Map<string, string>) {
  if (values?.size) await AsyncStorage.multiSet([...values]);
  await render(<Root />);
  await settle();
}

/** Opens the app with the players A1, A2, B1 and B2, and these matches. */
export const start = async (...matches: MatchFacts[]) => launch(await storedValues(clubOf(...matches)));

/** Taps each control in turn, wherever it is scrolled to. */
export async function press(...testIds: string[]) {
  for (const testId of testIds) {
    await wait(BETWEEN_TAPS_MS);
    const control = await find(testId);
    await touch(pointIn(control), control);
  }
}

export async function type(testId: string, text: string) {
  await fireEvent.changeText(await find(testId), text);
  await settle();
}

/** Taps the window at these shares of the court's box, from its top left corner. */
export async function tapCourtBox(across: number, down: number) {
  await wait(BETWEEN_TAPS_MS);
  await touch(pointIn(screen.getByTestId('court', EVEN_HIDDEN), across, down));
}

/** Taps a stored spot, found as a scorer finds it: by the court's lines and the names on its ends. */
export function tapCourt(x: number, y: number) {
  const [court, endA] = ['court', 'end-A'].map((testId) => screen.getByTestId(testId, EVEN_HIDDEN));
  const isSideways = boxOf(court).width > boxOf(court).height;
  const isANear = isSideways ? pointIn(endA).x < pointIn(court).x : pointIn(endA).y > pointIn(court).y;
  const [across, along] = isANear ? [x, y] : [1 - x, 1 - y];
  return isSideways ? tapCourtBox(along, across) : tapCourtBox(across, 1 - along);
}

export const expectScore = (a: number, b: number) =>
  waitFor(() => {
    expect(screen.getByTestId('score-A', EVEN_HIDDEN)).toHaveTextContent(String(a));
    expect(screen.getByTestId('score-B', EVEN_HIDDEN)).toHaveTextContent(String(b));
  });

const backHandlers = new Set<() => boolean>();
BackHandler.addEventListener = (_, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};

/** Android's back button: the newest handler is asked first. */
export async function pressBack() {
  await act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await settle();
}
