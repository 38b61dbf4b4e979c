import { matchesQuery } from './text';

export type HelpArticleId =
  | 'getting-started'
  | 'cannot-connect'
  | 'counting-leds'
  | 'effects'
  | 'combos'
  | 'boot-sequence'
  | 'forgotten-code'
  | 'failed-update'
  | 'car-display'
  | 'voice-and-widgets'
  | 'backup'
  | 'safety';

export interface HelpSection {
  heading: string;
  steps?: string[];
  /** Shows the Shortcuts screen's steps for this phone's platform. */
  guideTopic?: 'Widget' | 'Car';
  paragraphs?: string[];
}

export interface HelpArticle {
  title: string;
  summary: string;
  /** Search terms that are not shown: synonyms, other spellings and error messages. */
  keywords: string;
  sections: HelpSection[];
}

export type HelpArticles = Record<HelpArticleId, HelpArticle>;

function getTopicText({ title, summary, keywords }: HelpArticle): string {
  return `${title} ${summary} ${keywords}`;
}

function getFullText(article: HelpArticle): string {
  const lines = article.sections.flatMap(({ heading, steps = [], paragraphs = [] }) => [
    heading,
    ...steps,
    ...paragraphs,
  ]);
  return [getTopicText(article), ...lines].join(' ');
}

/** Lists the articles that are about `query` before those that only mention it. */
export function searchArticles<T extends HelpArticle>(articles: readonly T[], query: string): T[] {
  const terms = query.replace(/[?!.,;:"“”]/g, ' ');
  const findMatches = (getText: (article: HelpArticle) => string) =>
    articles.filter((article) => matchesQuery(getText(article), terms));
  return [...new Set([...findMatches(getTopicText), ...findMatches(getFullText)])];
}
