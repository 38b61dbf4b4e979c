import { LinkButton } from '../../components/controls/LinkButton';
import type { HelpArticleId } from '../../domain/helpArticle';
import { useAppNavigation } from '../routes';

interface HelpLinkProps {
  articleId: HelpArticleId;
  label?: string;
  /** Lets a sheet close itself before the article opens. */
  onOpen?: () => void;
}

export function HelpLink({ articleId, label = 'Get help', onOpen }: HelpLinkProps) {
  const navigation = useAppNavigation();

  function openArticle() {
    onOpen?.();
    navigation.navigate('HelpArticle', { articleId });
  }

  return <LinkButton icon="help-circle-outline" label={label} onPress={openArticle} />;
}
