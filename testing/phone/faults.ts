import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { layoutFaults } from '../screens/faults';
import { JAPANESE } from '../screens/text-faults';
import { fontFiles, hasGlyph } from './fonts';
import { childViews, frameOf, isScroller, styleOf } from './layout';
import { type ShownText, type ShownView, surveyWindow } from './survey';

const SMALLEST_TEXT = 8;

/** The props of every mounted element: those of components too, which the views don't show. */
export function mountedProps(): Record<string, any>[] {
  let top = screen.root!.unstable_fiber!;
  while (top.return) top = top.return;
  const found = [];
  const visit = (fiber) => {
    for (let child = fiber.child; child; child = child.sibling) {
      if (child.memoizedProps) found.push(child.memoizedProps);
      visit(child);
    }
  };
  visit(top.stateNode.current);
  return found;
}

/** A rule that NativeWind cannot express is left out, or kept with a warning in place of the property. */
function compilesToNothing(className: string) {
  const [, platform = Platform.OS] = /\b(web|ios|android):/.exec(className) ?? [];
  const rule = phoneTools.styles.rules[className];
  return (
    platform === Platform.OS &&
    (!rule || rule.warnings?.some(({ property }) => !/^-(webkit|moz)-/.test(property)))
  );
}

function classFaults() {
  const classNames = new Set(mountedProps().flatMap(({ className }) => className?.match(/\S+/g) ?? []));
  return [...classNames].filter(compilesToNothing).map((className) => `no style: ${className}`);
}

/** It has something to show, and no room to show it in. */
function isCollapsed({ view, box }: ShownView) {
  if ((box.width >= 1 && box.height >= 1) || styleOf(view).display === 'contents') return false;
  if (view.type === 'Text') return view.children.length > 0;
  const measuresItself = view.props.onLayout && styleOf(view).flex > 0;
  const needsRoom = (child) =>
    styleOf(child).position !== 'absolute' && frameOf(child).width * frameOf(child).height >= 1;
  return (
    isScroller(view) || view.type === 'RNSVGSvgView' || measuresItself || childViews(view).some(needsRoom)
  );
}

function viewFaults(shown: ShownView) {
  const { className } = shown.view.props;
  return [isCollapsed(shown) && `collapsed: ${shown.name}`, className && `classes not applied: ${className}`];
}

function typeFaults({ name, glyphs, fit }: ShownText) {
  return [
    glyphs.some(({ family }) => !(family in fontFiles)) && `font not loaded: ${name}`,
    // The system's stand-in may have Chinese forms.
    glyphs.some(({ family, character }) => JAPANESE.test(character) && !hasGlyph(family, character)) &&
      `Japanese in a Latin font: ${name}`,
    glyphs[0].size * fit < SMALLEST_TEXT && `shrunk below ${SMALLEST_TEXT} pt: ${name}`,
  ];
}

/** Everything wrong with what the window shows. */
export function phoneFaults(): string[] {
  const survey = surveyWindow();
  return [
    ...layoutFaults(survey),
    ...classFaults(),
    ...survey.views.flatMap(viewFaults),
    ...survey.texts.flatMap(typeFaults),
  ].filter(Boolean);
}
