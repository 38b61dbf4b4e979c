import { Screen } from '../../components/layout/Screen';

export function HelpArticleScreen() {
  return <Screen title="Help">{null}</Screen>;
}
