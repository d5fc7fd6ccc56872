import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type { Part, Survey, TextPart } from '../screens/faults';
import { boxOf, childViews, isScroller, styleOf, textLayoutOf } from './layout';
import { breakLines, type Glyph, textOf } from './text';
import { currentInsets } from './window';

export interface ShownView extends Part, Pick<TextPart, 'control' | 'layer'> {
  view: TestInstance;
}

export interface ShownText extends TextPart {
  glyphs: Glyph[];
  /** Below 1 where `adjustsFontSizeToFit` has shrunk it. */
  fit: number;
}

export interface PhoneSurvey extends Survey {
  views: ShownView[];
  texts: ShownText[];
}

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab', 'menuitem', 'link'];

const isControl = ({ type, props }: TestInstance) =>
  CONTROL_ROLES.includes(props.role ?? props.accessibilityRole) || /(TextInput|Picker)$/.test(type);

/** Screens underneath, and whatever a sheet or a dialog covers, are all hidden from screen readers. */
const isHidden = (view: TestInstance) =>
  styleOf(view).display === 'none' || (view.props['aria-hidden'] && view.type !== 'RNSVGSvgView');

const wordsIn = (view: TestInstance | string): string =>
  typeof view === 'string' ? view : view.children.map(wordsIn).join('');

const nameOfView = (view: TestInstance): string =>
  view.props.testID ?? (view.props.accessibilityLabel ?? (wordsIn(view) || view.type)).slice(0, 24);

function shownViews(): ShownView[] {
  const shown: ShownView[] = [];
  function visit(view: TestInstance, { scrolls, control, layer }: Omit<ShownView, 'view' | 'name' | 'box'>) {
    if (isHidden(view)) return;
    const box = boxOf(view);
    shown.push({
      view,
      box,
      scrolls,
      control,
      layer,
      get name() {
        return nameOfView(view);
      },
    });
    const inside = {
      scrolls: isScroller(view) ? { ...scrolls, [view.props.horizontal ? 'across' : 'down']: true } : scrolls,
      control: isControl(view) ? box : control,
      layer: isScroller(view) || ['status', 'dialog'].includes(view.props.role) ? shown.length : layer,
    };
    for (const child of childViews(view)) visit(child, inside);
  }
  visit(screen.container, { scrolls: { across: false, down: false }, layer: 0 });
  return shown;
}

function setText(shown: ShownView): ShownText {
  const { numberOfLines, adjustsFontSizeToFit } = shown.view.props;
  const shownLines = numberOfLines || Infinity;
  const { glyphs, width } = textLayoutOf(shown.view);
  const linesAt = (fit: number) => breakLines(glyphs, width / fit);
  let fit = 1;
  while (adjustsFontSizeToFit && fit > 0.3 && linesAt(fit).length > shownLines) fit -= 0.02;
  return { ...shown, glyphs, fit, shownLines, lines: linesAt(fit).map(textOf) };
}

/** Measures the views of whatever is in front. */
export function surveyWindow(): PhoneSurvey {
  const { width, height } = Dimensions.get('window');
  const { top, right, bottom, left } = currentInsets();
  const views = shownViews();
  return {
    safeArea: { x: left, y: top, width: width - left - right, height: height - top - bottom },
    views,
    controls: views.filter(({ view }) => isControl(view)),
    texts: views.filter(({ view }) => view.type === 'Text' && wordsIn(view).trim()).map(setText),
  };
}
