import type { ReactElement } from 'react';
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
  action?: ButtonProps;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useText();
  return <IconButton testID="back" icon="arrow-back" label={t('common.back')} onPress={onPress} />;
}

export function TitleBar({ title, subtitle, onBack, action }: Props): ReactElement {
  return (
    <View className={`min-h-[60px] flex-row items-center gap-1 py-2 pr-4 ${onBack ? 'pl-1' : 'pl-4'}`}>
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
      {action && <Button tight {...action} />}
    </View>
  );
}
