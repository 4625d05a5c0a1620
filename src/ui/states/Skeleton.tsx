import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Stack';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row>
            <View style={styles.circle} />
            <Column isFlexible gap="sm">
              <View style={[styles.line, { width: '70%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { width: 40, height: 40, borderRadius: radii.pill, backgroundColor: colors.inset },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.inset },
}));
