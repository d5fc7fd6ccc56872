import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { COLORS } from '@/constants/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 24, color = COLORS.soft }: Props): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
