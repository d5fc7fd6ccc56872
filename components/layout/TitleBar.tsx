import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps, IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

// Longer titles, such as full names, are set smaller so that they fit whole.
const LONG_TITLE = 14;

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Solid, unless it names a quieter `look`. */
  action?: ButtonProps;
  onMenu?: () => void;
  /** Icon buttons, before the action. */
  children?: ReactNode;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useText();
  return <IconButton testID="back" icon="arrow-back" label={t('common.back')} onPress={onPress} />;
}

export function TitleBar({ title, subtitle, onBack, action, onMenu, children }: Props): ReactElement {
  const { t } = useText();
  return (
    <View
      className={`min-h-[60px] flex-row items-center gap-1 py-2 ${onMenu || (children && !action) ? 'pr-1' : 'pr-4'} ${onBack ? 'pl-1' : 'pl-4'}`}
    >
      {onBack && <BackButton onPress={onBack} />}
      <View className="flex-1 pr-1">
        <Text
          role="heading"
          kind={title.length > LONG_TITLE ? 'row' : onBack ? 'dialog' : 'title'}
          tight
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text kind="secondary" tone="muted" tight numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button tight {...action} />}
      {onMenu && <IconButton testID="menu" icon="more-vert" label={t('common.menu')} onPress={onMenu} />}
    </View>
  );
}
