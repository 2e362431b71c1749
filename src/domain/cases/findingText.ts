export interface FindingSpan {
  text: string;
  isAbnormal: boolean;
}

/** Splits `reply` into lines of spans. Text between a pair of `**` is an abnormal value. */
export function parseFinding(reply: string): FindingSpan[][] {
  return reply
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '')
    .map((line) =>
      line
        .split(/\*\*(.+?)\*\*/)
        .map((text, index) => ({ text, isAbnormal: index % 2 === 1 }))
        .filter(({ text }) => text !== ''),
    );
}
