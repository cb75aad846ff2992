// Cuts the web's icon font down to the icons in glyphs.json, after adding any named as arguments.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const vendored = (path) =>
  new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`));
const ours = (file) => new URL(`../src/components/icon/${file}`, import.meta.url);
const readJson = async (url) => JSON.parse(await readFile(url, 'utf8'));

const ionicons = await readJson(vendored('glyphmaps/Ionicons.json'));
const names = [...Object.keys(await readJson(ours('glyphs.json'))), ...process.argv.slice(2)].sort();
const unknown = names.filter((name) => !(name in ionicons));
if (unknown.length > 0) throw new Error(`Ionicons has no icon named ${unknown.join(', ')}.`);

const glyphs = Object.fromEntries(names.map((name) => [name, ionicons[name]]));
const font = await subsetFont(
  await readFile(vendored('Fonts/Ionicons.ttf')),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'woff2' },
);
await writeFile(ours('ionicons.woff2'), font);
await writeFile(ours('glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
