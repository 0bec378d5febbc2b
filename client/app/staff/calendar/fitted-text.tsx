import { PlainText } from './plain';
import type { PlainProps } from './plain-props';
import { SMALLEST_FONT, widthOf } from './text-fit';

interface Props extends Pick<PlainProps, 'look'> {
  /** From the longest to the shortest. */
  wordings: string[];
  room: number;
  fontSize?: number;
}

/** Shows the first wording that fits. The last one shrinks instead, and only then is cut. */
export function FittedText({ wordings, room, look, fontSize = 11 }: Props) {
  const text =
    wordings.find((wording) => widthOf(wording) * fontSize <= room) ??
    wordings.at(-1) ??
    '';
  const fitting = Math.min(fontSize, Math.floor(room / widthOf(text)));
  return (
    <PlainText
      look={look}
      inline={{ fontSize: Math.max(SMALLEST_FONT, fitting) }}
      fitted={fitting >= SMALLEST_FONT}
    >
      {text}
    </PlainText>
  );
}
