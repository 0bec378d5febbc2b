import type { ListedClient } from '@barbershop/core';
import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { useClientHint } from '@/hooks/use-client-hint';

interface Props {
  client: ListedClient;
  onPress: () => void;
}

export function ClientRow({ client, onPress }: Props) {
  const hintOf = useClientHint();
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={hintOf(client)}
      onPress={onPress}
    />
  );
}
