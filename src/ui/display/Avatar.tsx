import { Image, StyleSheet, View } from 'react-native';
import { useDownloadedFile } from '@/api/transfers';
import { useTheme, type Tone } from '@/theme';
import { Text } from '../primitives/Text';

const tones: Tone[] = ['primary', 'info', 'warning', 'success'];

interface AvatarProps {
  name: string;
  /** The API path of an uploaded photo. */
  photoPath?: string | null;
  size?: number;
}

/** A photo, over the initials that show while there is none. */
export function Avatar({ name, photoPath, size = 40 }: AvatarProps) {
  const { tints } = useTheme();
  const tone = tones[name.length % tones.length] ?? 'primary';
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: tints[tone] }]}>
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {!!photoPath && <Photo path={photoPath} />}
    </View>
  );
}

function Photo({ path }: { path: string }) {
  const thumbnail = { path: `${path}?size=thumbnail`, name: 'photo.jpg', mimeType: 'image/jpeg' };
  const { data } = useDownloadedFile(thumbnail);
  return data && <Image source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
