import { Overlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tv } from 'tailwind-variants/lite';
import { type Translate, useText } from '@/hooks/useText';
import { Backdrop, TAKES_FOCUS } from './Backdrop';
import { Button, type ButtonProps } from './Button';
import { Coverable } from './Coverable';
import { KeyboardClear } from './KeyboardClear';
import { useLayer } from './layers';
import { usePanelGuard } from './TapShield';
import { Text } from './Text';
import { isShortLabel } from './typesetting';
import { View } from './View';

const SHORT_WINDOW = 420;

const dialog = tv({
  slots: {
    panel: 'my-2 shrink rounded-2xl border border-line bg-surface web:outline-none',
    content: '',
    buttons: 'flex-row flex-wrap gap-2',
  },
  variants: {
    wide: { true: { panel: 'w-full max-w-[360px]' }, false: { panel: 'w-4/5 min-w-[288px] max-w-[510px]' } },
    isShort: {
      true: { content: 'gap-2 px-4 pt-3', buttons: 'px-4 pb-3 pt-2' },
      false: { content: 'gap-3 px-6 pb-2 pt-6', buttons: 'px-6 pb-6 pt-3' },
    },
  },
});

const CountDialog = createContext<(change: number) => void>(() => {});

/** Dialogs are views over the app, not native modals, so one can open while another closes. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const count = (change: number): void => setOpenCount((open) => open + change);
  return (
    <CountDialog value={count}>
      <OverlayProvider>
        <Coverable covered={openCount > 0}>{children}</Coverable>
      </OverlayProvider>
    </CountDialog>
  );
}

interface Props {
  title: string;
  /** Called for Cancel, the backdrop, Escape and Android's back button. */
  onDismiss: () => void;
  /** Replaces the Cancel button; null leaves it out. */
  secondary?: ButtonProps | null;
  action?: ButtonProps;
  /** Ignores taps on the backdrop. */
  insists?: boolean;
  /** Nothing can be pressed or dismissed while saving. */
  locked?: boolean;
  /** Takes a small phone's whole width. */
  wide?: boolean;
  children?: ReactNode;
}

function Frame({
  wide,
  title,
  onDismiss,
  secondary,
  action,
  insists,
  locked,
  children,
}: Props): ReactElement {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const { panel, content, buttons } = dialog({
    wide: Boolean(wide),
    isShort: useWindowDimensions().height < SHORT_WINDOW,
  });
  const count = use(CountDialog);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);

  const dismiss = (): void => void (locked || onDismiss());
  useLayer(true, dismiss);
  usePanelGuard(true);
  const other =
    secondary === undefined
      ? { label: t('common.cancel'), testID: 'dialog-cancel', onPress: onDismiss }
      : secondary;
  return (
    <Overlay isOpen onRequestClose={dismiss}>
      <Backdrop onPress={() => insists || dismiss()} />
      <KeyboardClear
        pointerEvents="box-none"
        className="relative flex-1 items-center justify-center"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <FocusScope contain autoFocus restoreFocus>
          <View
            role="dialog"
            aria-modal
            {...TAKES_FOCUS}
            aria-label={title}
            onAccessibilityEscape={dismiss}
            className={panel()}
          >
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className={content()}>
                <Text role="heading" kind="dialog" whole={isShortLabel(title)}>
                  {title}
                </Text>
                {children}
              </View>
            </ScrollView>
            <View className={buttons()}>
              {other && (
                <Button className="grow" look="outline" {...other} disabled={locked || other.disabled} />
              )}
              {action && (
                <Button
                  className="grow"
                  testID="dialog-confirm"
                  {...action}
                  disabled={locked || action.disabled}
                />
              )}
            </View>
          </View>
        </FocusScope>
      </KeyboardClear>
    </Overlay>
  );
}

const discardQuestion = (t: Translate, onDiscard: () => void, onKeep: () => void): Props => ({
  title: t('common.discardTitle'),
  onDismiss: onKeep,
  secondary: { label: t('common.keepEditing'), testID: 'dialog-cancel', onPress: onKeep },
  action: { label: t('common.discard'), look: 'danger', onPress: onDiscard },
});

export function DiscardDialog({
  onDiscard,
  onKeep,
}: Record<'onDiscard' | 'onKeep', () => void>): ReactElement {
  const { t } = useText();
  return (
    <Frame {...discardQuestion(t, onDiscard, onKeep)}>
      <Text tone="soft">{t('common.discardMessage')}</Text>
    </Frame>
  );
}

/** With `hasChanges` it asks before it is dismissed, and keeps what was typed meanwhile. */
export function Dialog({ hasChanges, children, ...props }: Props & { hasChanges?: boolean }): ReactElement {
  const { t } = useText();
  const [isAsking, setIsAsking] = useState(false);
  const frame = isAsking
    ? discardQuestion(t, props.onDismiss, () => setIsAsking(false))
    : { ...props, onDismiss: hasChanges ? () => setIsAsking(true) : props.onDismiss };
  return (
    <Frame {...frame}>
      {isAsking && <Text tone="soft">{t('common.discardMessage')}</Text>}
      <View className={isAsking ? 'hidden' : 'gap-3'}>{children}</View>
    </Frame>
  );
}
