import { Overlay, OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { Backdrop, TAKES_FOCUS } from './Backdrop';
import { Button, type ButtonProps } from './Button';
import { Coverable } from './Coverable';
import { Text } from './Text';
import { View } from './View';

// In a browser `box-none` works only from a style sheet, not from an inline style.
const STYLES = StyleSheet.create({
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  content: { gap: 16, padding: 24, paddingBottom: 8 },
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
  children?: ReactNode;
}

export function Dialog({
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
  const count = use(CountDialog);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);

  const dismiss = (): void => void (locked || onDismiss());
  const other =
    secondary === undefined
      ? { label: t('common.cancel'), testID: 'dialog-cancel', onPress: onDismiss }
      : secondary;
  return (
    <Overlay isOpen onRequestClose={dismiss}>
      <Backdrop onPress={() => insists || dismiss()} />
      <KeyboardAvoidingView behavior="padding" style={[STYLES.centred, { paddingTop: insets.top }]}>
        <FocusScope contain autoFocus restoreFocus>
          <View
            role="dialog"
            aria-modal
            {...TAKES_FOCUS}
            aria-label={title}
            onAccessibilityEscape={dismiss}
            className="my-4 w-4/5 min-w-[288px] max-w-[510px] shrink rounded-xl bg-surface web:outline-none"
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={STYLES.content}>
              <Text role="heading" kind="dialog">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View className="flex-row flex-wrap justify-end gap-2 px-6 pb-6 pt-3">
              {other && <Button look="tinted" {...other} disabled={locked || other.disabled} />}
              {action && <Button testID="dialog-confirm" {...action} disabled={locked || action.disabled} />}
            </View>
          </View>
        </FocusScope>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
