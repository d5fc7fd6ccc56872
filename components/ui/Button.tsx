import type { ReactElement } from 'react';
import { COLORS } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  solid: { box: 'border-teal-600 bg-teal-600', tone: 'onSolid', icon: COLORS.white },
  tinted: { box: 'border-field bg-surface', tone: 'ink', icon: COLORS.ink },
  link: { box: 'border-transparent', tone: 'accent', icon: COLORS.teal[700] },
  danger: { box: 'border-danger bg-danger', tone: 'onSolid', icon: COLORS.white },
  dangerLink: { box: 'border-transparent', tone: 'danger', icon: COLORS.red[700] },
  disabled: { box: 'border-line bg-line', tone: 'muted', icon: COLORS.muted },
} as const;

export interface ButtonProps extends TappableProps {
  label: string;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  tight?: boolean;
}

export function Button({
  label,
  look = 'solid',
  icon,
  tight,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { box, tone, icon: iconColor } = LOOKS[props.disabled ? 'disabled' : look];
  return (
    <Tappable
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1.5 ${box} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text kind="label" tone={tone} tight={tight} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
}

export function IconButton({ label, icon, ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} className="h-11 w-11 items-center justify-center" {...props}>
      <Icon name={icon} color={props.disabled ? COLORS.grey : COLORS.ink} />
    </Tappable>
  );
}
