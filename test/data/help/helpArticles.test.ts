import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { HELP_ARTICLES } from '../../../src/data/help/helpArticles';
import { searchArticles } from '../../../src/domain/helpArticle';

const SOURCE_DIRECTORY = join(__dirname, '../../../src');
const HELP_TEXT = JSON.stringify(HELP_ARTICLES);

it('quotes only labels and messages that the app has', () => {
  const appSource = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('help'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('');
  const quotes = [...HELP_TEXT.matchAll(/“(.+?)”/g)].map(([, quote]) => quote);
  const isInApp = (quote) => appSource.includes(`'${quote}'`) || appSource.includes(`"${quote}"`);
  expect(quotes).toContain('Test zone');
  expect(quotes.filter((quote) => !isInApp(quote))).toEqual([]);
});

it('calls nothing legal', () => {
  expect(HELP_TEXT).not.toMatch(/legal|lawful/i);
});

it.each([
  ["can't connect", 'cannot-connect'],
  ['BLUETOOTH', 'cannot-connect'],
  ['Controller not reachable', 'cannot-connect'],
  ['how many LEDs?', 'counting-leds'],
  ['I forgot my code', 'forgotten-code'],
  ['firmware', 'failed-update'],
  ['Combo paused; app must stay open', 'combos'],
  ['color', 'effects'],
  ['carplay', 'car-display'],
  ['siri', 'voice-and-widgets'],
  ['new phone', 'backup'],
])('ranks the query %j to %s first', (query, articleId) => {
  expect(searchArticles(Object.values(HELP_ARTICLES), query)[0]).toBe(HELP_ARTICLES[articleId]);
});
