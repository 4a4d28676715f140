/** Red, green and blue, each from 0 to 255. */
export type Channels = readonly number[];

/** Splits a `#RRGGBB` color into its channels. */
export function parseChannels(hexColor: string): Channels {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Interpolates two `#RRGGBB` colors: a `secondWeight` of 0 gives `first`, and 1 gives `second`. */
export function mixColors(first: string, second: string, secondWeight: number): string {
  const secondChannels = parseChannels(second);
  const channels = parseChannels(first).map((channel, index) =>
    Math.round(channel + (secondChannels[index] - channel) * secondWeight),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
