import { useState } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { searchArticles } from '../../domain/helpArticle';
import { formatCount } from '../../domain/text';
import { useAppNavigation } from '../routes';
import { ARTICLE_GROUPS, type ListedArticle } from './articleGroups';

const ARTICLES = ARTICLE_GROUPS.flatMap(({ articles }) => articles);

function ArticlesCard({ title, articles }: { title: string; articles: ListedArticle[] }) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <CardHeader title={title} />
      <RowList>
        {articles.map((article) => (
          <ListRow
            key={article.id}
            icon={article.icon}
            title={article.title}
            subtitle={article.summary}
            onPress={() => navigation.navigate('HelpArticle', { articleId: article.id })}
          />
        ))}
      </RowList>
    </Card>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const articles = searchArticles(ARTICLES, query);
  return articles.length > 0 ? (
    <ArticlesCard title={formatCount(articles.length, 'article')} articles={articles} />
  ) : (
    <EmptyState
      icon="search"
      title="No articles match"
      message="Try a single word, such as “Bluetooth” or “LEDs”."
      action={{ label: 'Show all articles', onPress: onClear }}
    />
  );
}

export function HelpScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Help">
      <SearchField label="Search help" query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        ARTICLE_GROUPS.map((group) => <ArticlesCard key={group.title} {...group} />)
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}
