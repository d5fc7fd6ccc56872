import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-4 pb-10 pt-14">
      <View className="mb-2 rounded-full bg-accent-tint p-4">
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text kind="section" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text kind="secondary" tone="soft" className="text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
