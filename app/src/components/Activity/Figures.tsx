import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Card from '@/components/common/Card';
import Muted from '@/components/common/Muted';
import { shared } from '@/styles/shared';
import type { Figure } from './describe';

interface FiguresProps {
  figures: Figure[];
}

export default function Figures({ figures }: FiguresProps): ReactElement {
  return (
    <Card style={shared.wrap}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <Muted>{label}</Muted>
          <Text variant="headlineMedium" style={[shared.bold, shared.figures]}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '45%' } });
