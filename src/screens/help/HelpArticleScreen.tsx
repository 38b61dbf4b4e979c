import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { HELP_ARTICLES } from '../../data/help/helpArticles';
import type { HelpArticleId } from '../../domain/helpArticle';
import { useAppNavigation, type RouteParams, type ScreenProps } from '../routes';
import { SectionCard } from './SectionCard';

interface ScreenLink {
  routeName: Exclude<keyof RouteParams, 'ComboEditor' | 'HelpArticle'>;
  label: string;
}

const SCREEN_LINKS: Partial<Record<HelpArticleId, ScreenLink>> = {
  'getting-started': { routeName: 'Device', label: 'Open Device' },
  'counting-leds': { routeName: 'Vehicle', label: 'Open Vehicle' },
  'failed-update': { routeName: 'Firmware', label: 'Open Firmware' },
  effects: { routeName: 'Library', label: 'Open Library' },
  combos: { routeName: 'Creator', label: 'Open Creator' },
  'boot-sequence': { routeName: 'Boot', label: 'Open Boot sequence' },
  'car-display': { routeName: 'CarSlots', label: 'Open Car display' },
  'voice-and-widgets': { routeName: 'Shortcuts', label: 'Open Shortcuts and widgets' },
  backup: { routeName: 'Backup', label: 'Open Backup' },
};

export function HelpArticleScreen({ route }: ScreenProps<'HelpArticle'>) {
  const navigation = useAppNavigation();
  const { articleId } = route.params;
  const { title, sections } = HELP_ARTICLES[articleId];
  const link = SCREEN_LINKS[articleId];
  return (
    // A link in the other pane replaces the open article. The key resets the scroll position.
    <Screen key={articleId} title={title}>
      {sections.map((section) => (
        <SectionCard key={section.heading} section={section} />
      ))}
      {link && (
        <Button
          label={link.label}
          onPress={() => navigation.navigate(link.routeName, undefined, { pop: true })}
        />
      )}
    </Screen>
  );
}
