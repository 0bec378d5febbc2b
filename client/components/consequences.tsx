import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

/** What a step that cannot be undone will do, a line for each effect. */
export function Consequences({ lines }: { lines: [IconName, string][] }) {
  return (
    <Stack role="list">
      {lines.map(([icon, text]) => (
        <Row key={text} role="listitem" gap="md" style={styles.line}>
          <Icon name={icon} size={20} />
          <Stack grow>
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
