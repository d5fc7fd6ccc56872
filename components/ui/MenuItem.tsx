import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { isShortLabel } from './typesetting';
import { View } from './View';

interface MenuItemProps extends TappableProps {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  trailing?: ReactNode;
}

/** An action as a row, in a menu sheet or a card. */
export function MenuItem({ label, icon, hint, danger, trailing, ...props }: MenuItemProps): ReactElement {
  return (
    <Tappable
      className={`min-h-12 flex-row items-center gap-3.5 px-1 py-1.5 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'accent'} />
      <View className="flex-1">
        <Text tone={danger ? 'danger' : 'ink'} whole={isShortLabel(label)}>
          {label}
        </Text>
        {hint ? (
          <Text kind="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Tappable>
  );
}
