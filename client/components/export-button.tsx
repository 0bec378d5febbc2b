import { useWrite, type Steps } from '@/hooks/use-write';
import { sharing } from '@/services/sharing';
import { Button } from './button';

interface Props {
  label: string;
  fileName: string;
  load: (steps: Steps) => Promise<unknown>;
}

/** Hands data over as JSON: to the share sheet on a phone, and as a download on the web. */
export function ExportButton({ label, fileName, load }: Props) {
  const { run, busy } = useWrite();
  const send = () =>
    run(async (steps) =>
      sharing.sendFile(
        fileName,
        JSON.stringify(await load(steps), null, 2),
        'application/json',
      ),
    );
  return (
    <Button
      label={label}
      icon="download"
      kind="outlined"
      busy={busy}
      needsConnection
      onPress={send}
    />
  );
}
