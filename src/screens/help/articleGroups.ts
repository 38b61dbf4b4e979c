import type { IconName } from '../../components/text/Icon';
import { HELP_ARTICLES } from '../../data/help/helpArticles';
import type { HelpArticle, HelpArticleId } from '../../domain/helpArticle';

export interface ListedArticle extends HelpArticle {
  id: HelpArticleId;
  icon: IconName;
}

function createGroup(title: string, entries: [HelpArticleId, IconName][]) {
  const articles = entries.map(([id, icon]): ListedArticle => ({ ...HELP_ARTICLES[id], id, icon }));
  return { title, articles };
}

export const ARTICLE_GROUPS = [
  createGroup('First steps', [
    ['getting-started', 'rocket-outline'],
    ['counting-leds', 'ellipsis-horizontal'],
    ['safety', 'shield-checkmark-outline'],
  ]),
  createGroup('Fix a problem', [
    ['cannot-connect', 'bluetooth'],
    ['forgotten-code', 'keypad-outline'],
    ['failed-update', 'hardware-chip-outline'],
  ]),
  createGroup('Do more', [
    ['effects', 'color-palette-outline'],
    ['combos', 'layers-outline'],
    ['boot-sequence', 'sparkles-outline'],
    ['car-display', 'grid-outline'],
    ['voice-and-widgets', 'mic-outline'],
    ['backup', 'archive-outline'],
  ]),
];
