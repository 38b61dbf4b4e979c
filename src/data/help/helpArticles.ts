import type { HelpArticles } from '../../domain/helpArticle';
import { CONTROLLER_ARTICLES } from './controllerArticles';
import { LIGHTING_ARTICLES } from './lightingArticles';
import { SETUP_ARTICLES } from './setupArticles';
import { WIDGET_ARTICLES } from './widgetArticles';

export const HELP_ARTICLES: HelpArticles = {
  ...SETUP_ARTICLES,
  ...LIGHTING_ARTICLES,
  ...WIDGET_ARTICLES,
  ...CONTROLLER_ARTICLES,
};
