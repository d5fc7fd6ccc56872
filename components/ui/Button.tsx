import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants/lite';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';
import { isShortLabel } from './typesetting';

const button = tv({
  base: 'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[10px] py-1.5',
  variants: {
    look: {
      solid: 'bg-accent px-3.5',
      tinted: 'bg-accent-tint px-3',
      plain: 'bg-sunken px-3',
      outline: 'border border-line px-3.5',
      link: 'px-2',
      danger: 'bg-danger px-3.5',
      dangerLink: 'px-2',
    },
  },
});

type Look = keyof typeof button.variants.look;

const LABEL_TONES: Record<Look, Tone> = {
  solid: 'onSolid',
  tinted: 'accent',
  plain: 'ink',
  outline: 'ink',
  link: 'accent',
  danger: 'onSolid',
  dangerLink: 'danger',
};

export interface ButtonProps extends TappableProps {
  label: string;
  look?: Look;
  icon?: IconName;
  tight?: boolean;
}

export function Button({
  label,
  look = 'solid',
  icon,
  tight,
  className,
  ...props
}: ButtonProps): ReactElement {
  const isGreyed = props.disabled && look !== 'link' && look !== 'dangerLink';
  const tone = props.disabled ? 'muted' : LABEL_TONES[look];
  return (
    <Tappable className={button({ look: isGreyed ? 'plain' : look, className })} {...props}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        kind="label"
        tone={tone}
        tight={tight}
        whole={isShortLabel(label)}
        numberOfLines={2}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ label, icon, tone = 'ink', ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center ${props.disabled ? 'opacity-30' : ''}`}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}
