import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { KOTLIN_PATHS, readSource, SWIFT_PATHS } from './nativeSources';

registerDynamicLanguage({ kotlin, swift });

/** The parser reports a missing token as a leaf of zero width, not as an ERROR node. */
function findErrorLines(node) {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [start.line + 1];
  return [...node.children()].flatMap(findErrorLines);
}

function findSyntaxErrorLines(language, source) {
  return findErrorLines(parse(language, source).root());
}

it.each(SWIFT_PATHS)('parses %s', (path) => {
  expect(findSyntaxErrorLines('swift', readSource(path))).toEqual([]);
});

it.each(KOTLIN_PATHS)('parses %s', (path) => {
  expect(findSyntaxErrorLines('kotlin', readSource(path))).toEqual([]);
});

it.each([
  ['swift', 'func run() { print(1 }'],
  ['swift', 'let = = 1'],
  ['kotlin', 'fun run() { print(1 }'],
  ['kotlin', 'val = = 1'],
])('detects the %s syntax error in `%s`', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toContain(1);
});
