import { StyleSheet } from 'react-native';
import { fonts, spacing } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { InputFrame } from './InputFrame';

interface SelectBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  isInvalid?: boolean;
}

/** Looks like an input and opens a picker. */
export function SelectBox({ label, text, placeholder, onPress, icon, isInvalid }: SelectBoxProps) {
  return (
    <Touchable aria-label={`${label}: ${text ?? placeholder}`} onPress={() => onPress()}>
      <InputFrame icon={icon} isInvalid={isInvalid}>
        <Row isFlexible justify="space-between" style={styles.content}>
          <Text color={text ? 'text' : 'muted'} numberOfLines={1} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!icon && <Icon name="chevron-down" color="muted" />}
        </Row>
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: spacing.md },
  text: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
});
