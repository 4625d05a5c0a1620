import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';

/** A balance: a level beam with two pans. */
export function LogoMark({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width="48" height="48" rx="14" fill={colors.primary} />
      <Path
        d="M14 17h20M24 14v21M18.5 35h11"
        stroke={colors.onPrimary}
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M8 22.5h12a6 6 0 0 1-12 0zM28 22.5h12a6 6 0 0 1-12 0z" fill={colors.onPrimary} />
      <Circle cx="24" cy="12.5" r="2.8" fill={colors.onPrimary} />
    </Svg>
  );
}

export function Logo({ size = 32 }: { size?: number }) {
  return (
    <Row gap="sm">
      <LogoMark size={size} />
      <Text variant={size > 32 ? 'largeTitle' : 'title'} color="primary">
        Mizania
      </Text>
    </Row>
  );
}
