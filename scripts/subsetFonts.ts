import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = dirname(require.resolve('@expo-google-fonts/montserrat'));
const OUTPUT_DIRECTORY = join(__dirname, '../assets/fonts');
const WEIGHTS = ['500Medium', '600SemiBold', '700Bold'];

/** Latin, punctuation and arrows. The system's font draws a name in any other script. */
const CODE_POINT_RANGES = [
  { first: 0x20, last: 0x17f },
  { first: 0x2010, last: 0x203a },
  { first: 0x2190, last: 0x2193 },
];

async function main() {
  const characters = CODE_POINT_RANGES.flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  ).join('');
  for (const weight of WEIGHTS) {
    const fileName = `Montserrat_${weight}.ttf`;
    const font = await readFile(join(SOURCE_DIRECTORY, weight, fileName));
    await writeFile(join(OUTPUT_DIRECTORY, fileName), await subsetFont(font, characters));
  }
  await copyFile(join(SOURCE_DIRECTORY, 'LICENSE_FONT'), join(OUTPUT_DIRECTORY, 'LICENSE'));
}

void main();
