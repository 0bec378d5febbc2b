import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

/** One fact on a card. Without a text there is no line. */
export function IconLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string | undefined;
}) {
  if (!text) return null;
  return (
    <Row style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} />
      </View>
      <Stack grow>
        <Text>{text}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  icon: { paddingTop: 2 },
});
