import { icons, type IconName } from '../assets/icons';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ name, size = 24, color }: Props) {
  const Glyph = icons[name];
  return <Glyph width={size} height={size} fill={color} style={{ flexShrink: 0 }} aria-hidden />;
}
