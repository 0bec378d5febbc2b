import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  /** Read as UTF-8. Other bytes become U+FFFD, for the server to explain. */
  text(): Promise<string>;
}

/** Any type, since phones disagree on that of a CSV file. Undefined if the user gives up. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    // On iOS, the file's own `text` throws on bytes that it cannot decode.
    text: async () => new TextDecoder().decode(await file.bytes()),
  };
}
