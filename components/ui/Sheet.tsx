import { FocusScope, useKeyboardDismissable } from '@gluestack-ui/utils/aria';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { Backdrop, TAKES_FOCUS } from './Backdrop';
import { IconButton } from './Button';
import { useLayer } from './layers';
import { usePanelGuard } from './TapShield';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  onDismiss: () => void;
  /** A sheet that must open within a frame stays mounted, and is shown and hidden with this. */
  open?: boolean;
  /** `list` is tall and leaves scrolling to its content; `bare` has no title row and dims little. */
  kind?: 'form' | 'menu' | 'list' | 'bare';
  children: ReactNode;
}

/** Takes Android's or the browser's Back, but only while the sheet's own screen is in front. */
function BackCatcher({ onBack }: { onBack: () => void }): null {
  const isFocused = useIsFocused();
  useKeyboardDismissable({ enabled: isFocused, callback: () => void (isFocused && onBack()) });
  useLayer(isFocused, onBack);
  return null;
}

function HeldFocus({ children }: { children: ReactNode }): ReactElement {
  return (
    <FocusScope contain autoFocus restoreFocus>
      {children}
    </FocusScope>
  );
}

export function Sheet({ title, onDismiss, open = true, kind = 'form', children }: Props): ReactElement {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  // A field that the sheet covers must not keep its keyboard up.
  useEffect(() => {
    if (open && Keyboard.isVisible()) Keyboard.dismiss();
  }, [open]);
  usePanelGuard(open);
  const Focus = kind === 'bare' ? Fragment : HeldFocus;
  return (
    <View
      aria-hidden={!open}
      accessibilityViewIsModal={open}
      className="absolute inset-0 items-center justify-end"
      style={{
        display: open ? 'flex' : 'none',
        paddingTop: insets.top + 8,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {open && <BackCatcher onBack={onDismiss} />}
      <Backdrop faint={kind === 'bare'} onPress={onDismiss} />
      <Focus>
        <View
          role="dialog"
          aria-modal={open}
          {...TAKES_FOCUS}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          className={`relative w-full max-w-[760px] shrink rounded-t-3xl bg-surface web:outline-none ${kind === 'list' ? 'h-[680px]' : ''}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="my-2 h-1 w-10 self-center rounded-full bg-line" />
          {kind !== 'bare' && (
            <View className="flex-row items-center pb-1 pl-4 pr-1">
              <Text role="heading" kind="section" tight className="flex-1">
                {title}
              </Text>
              <IconButton testID="sheet-close" icon="close" label={t('common.close')} onPress={onDismiss} />
            </View>
          )}
          {kind === 'list' ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              <View
                className={kind === 'bare' ? 'px-3 pb-3' : kind === 'menu' ? 'px-4 pb-3' : 'gap-3 px-4 pb-4'}
              >
                {children}
              </View>
            </ScrollView>
          )}
        </View>
      </Focus>
    </View>
  );
}
