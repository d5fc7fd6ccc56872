import type { ReactElement } from 'react';
import { Button, type ButtonProps, IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props {
  text: string;
  icon?: IconName;
  /** Something is wrong, and not merely worth knowing. */
  warns?: boolean;
  action?: ButtonProps;
  onDismiss?: () => void;
  testID?: string;
}

/** A remark in the flow of a page. Its action drops below the text where the row is too narrow. */
export function Notice({ text, icon, warns, action, onDismiss, testID }: Props): ReactElement {
  const { t } = useText();
  const tone = warns ? 'danger' : 'soft';
  return (
    <View
      testID={testID}
      role={warns ? 'alert' : undefined}
      className={`flex-row items-center rounded-xl pl-3 pr-1 ${warns ? 'bg-lost-tint' : 'bg-sunken'}`}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <View className="grow basis-44 flex-row items-center gap-2.5 py-2.5 pr-2">
          <Icon name={icon ?? (warns ? 'error-outline' : 'info-outline')} size={20} tone={tone} />
          <Text kind="secondary" tone={tone} className="flex-1">
            {text}
          </Text>
        </View>
        {action && <Button tight look={warns ? 'dangerLink' : 'link'} {...action} />}
      </View>
      {onDismiss && <IconButton icon="close" tone={tone} label={t('common.close')} onPress={onDismiss} />}
    </View>
  );
}
